import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { COLOR, TONE } from '../../constants/theme.js';

const BROWN = TONE.warning.ink;
const CORNERS = 'M40 36V14h22M178 14h22v22M200 104v22h-22M62 126H40v-22';

const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index)).join('');

const LEAFLETS = repeat(12, (index) => {
  const reach = 30 - 1.7 * index;
  return `M${88 + 8 * index} ${70 - reach}l-18 ${reach}l18 ${reach}`;
});
const FROND_BASES = repeat(6, (row) => `M96 ${28 + 15 * row}l12 9l12 -9l12 9l12 -9`);

const SUBJECTS = {
  date: (
    <G transform="rotate(-20 120 70)">
      <Ellipse cx={74} cy={70} rx={5} ry={9} fill={COLOR.soil} />
      <Rect x={75} y={45} width={92} height={50} rx={32} ry={25} fill={BROWN} />
      <Path
        d="M94 58q22 -7 46 -1M88 70q14 4 28 0t36 1M100 83q20 4 40 -1"
        stroke={COLOR.soil}
        strokeWidth={2}
      />
    </G>
  ),
  frond: (
    <G transform="rotate(-20 120 70)">
      <Path d={`M56 70H182${LEAFLETS}`} stroke={COLOR.frond} strokeWidth={3.5} />
    </G>
  ),
  trunk: (
    <G>
      <Rect x={95} y={18} width={50} height={104} rx={4} fill={BROWN} />
      <Path d={FROND_BASES} stroke={COLOR.soil} strokeWidth={2.5} />
    </G>
  ),
};

/** How to frame a date, a frond or a trunk. */
export default function Viewfinder({ subject }) {
  return (
    <Svg width="100%" height={140} viewBox="0 0 240 140" aria-hidden>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={CORNERS} stroke={COLOR.forest} strokeWidth={3} />
        {SUBJECTS[subject]}
      </G>
    </Svg>
  );
}
