export const COLOR = {
  forest: '#012b13',
  frond: '#034d26',
  lime: '#c8d94d',
  limeTint: '#eff4cf',
  limeWash: '#f8fae7',
  page: '#f8faf5',
  card: '#ffffff',
  quiet: '#5a6b4d',
  outline: '#7d8c6f',
  hairline: '#e4e9dd',
  amber: '#d98200',
  danger: '#d32f2f',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  sand: '#e6d8b8',
  soil: '#cdb98e',
  dampSoil: '#b8a072',
  tilled: '#a38e63',
  oldFrond: '#27502a',
  youngFrond: '#54853f',
};

/** Text on a pale fill. Every pair keeps a contrast of 4.5. */
export const TONE = {
  good: { ink: '#1b5e20', fill: '#e8f5e9' },
  warning: { ink: '#8a4b00', fill: '#fff3e0' },
  bad: { ink: '#c62828', fill: '#ffebee' },
  info: { ink: '#1565c0', fill: '#f3f9ff' },
  neutral: { ink: COLOR.quiet, fill: '#eef1ea' },
  brand: { ink: COLOR.frond, fill: COLOR.limeTint },
  onBar: { ink: COLOR.lime, fill: COLOR.frond },
};

export const TYPE = {
  display: { size: 32, bold: true },
  figure: { size: 28, bold: true },
  heading: { size: 24, bold: true },
  title: { size: 20, bold: true },
  section: { size: 18, bold: true },
  strong: { size: 16, bold: true },
  body: { size: 16 },
  label: { size: 14, bold: true },
  detail: { size: 14, color: COLOR.quiet },
  tag: { size: 12, bold: true },
  caption: { size: 12, color: COLOR.quiet },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, roomy: 40 };

export const RADIUS = { inner: 8, card: 12, sheet: 20, header: 40, round: 999 };

export const SHADOW = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
  button: { boxShadow: '0 2px 4px rgba(1, 43, 19, 0.2)' },
  floating: { boxShadow: '0 4px 6px rgba(0, 0, 0, 0.3)' },
};

/** The least width and height of anything that can be tapped. */
export const TARGET = 48;

/** A wider window shows the app as a column of this width. */
export const PHONE_WIDTH = 480;
