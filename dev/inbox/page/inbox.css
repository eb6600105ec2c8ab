@font-face {
  font-family: 'Noto Sans Arabic';
  src: url('NotoSansArabic_400Regular.ttf');
  unicode-range: U+0600-06FF;
}
body {
  margin: 0;
  background: #f8faf5;
  color: #012b13;
  font:
    16px/1.6 'Noto Sans Arabic',
    system-ui,
    sans-serif;
}
body > * {
  margin: 0;
  padding: 20px max(16px, 50% - 320px);
}
header {
  background: #012b13;
  color: #f8faf5;
}
h1 {
  margin: 0;
  color: #c8d94d;
  font-size: 24px;
}
header p,
.text {
  margin: 0;
}
article {
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 12px;
  background: white;
  box-shadow: 0 2px 4px rgb(0 0 0 / 10%);
  overflow-wrap: anywhere;
}
.envelope {
  display: flex;
  gap: 8px;
  align-items: baseline;
  margin-bottom: 8px;
  color: #5a6b4d;
  font-size: 14px;
}
.kind {
  padding: 2px 12px;
  border-radius: 20px;
  background: #eff4cf;
  color: #034d26;
  font-weight: bold;
}
.to {
  flex: 1;
}
h2 {
  margin: 0;
  font-size: 18px;
}
.text {
  white-space: pre-wrap;
}
mark {
  padding: 2px 8px;
  border-radius: 8px;
  background: #c8d94d;
  color: inherit;
  font:
    bold 20px ui-monospace,
    monospace;
  user-select: all;
}
#stopped {
  background: #ffebee;
  color: #c62828;
}
#empty {
  color: #5a6b4d;
  text-align: center;
}
main:not(:empty) + #empty {
  display: none;
}
