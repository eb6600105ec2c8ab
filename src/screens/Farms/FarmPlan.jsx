import { memo, useId } from 'react';
import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';
import { COLOR, TONE } from '../../constants/theme.js';
import { planPaths } from './planPaths.js';

/** A farm drawn from its own records, so that it shows at once and with no network. */
export default memo(function FarmPlan({ boundary, grove, width, height }) {
  const rowsId = useId();
  const { outline, rowAngle, radius, healthy, ailing } = planPaths(boundary, grove, width, height);
  const fronds = { strokeWidth: radius * 0.36, strokeLinecap: 'round' };
  return (
    <Svg width={width} height={height} aria-hidden>
      <Rect width={width} height={height} fill={COLOR.sand} />
      <Path
        d={outline}
        fill={COLOR.limeTint}
        fillRule="evenodd"
        stroke={COLOR.frond}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {rowAngle !== undefined && (
        <>
          <Defs>
            <Pattern
              id={rowsId}
              width={5}
              height={5}
              patternUnits="userSpaceOnUse"
              patternTransform={`rotate(${rowAngle})`}
            >
              <Circle cx={2.5} cy={2.5} r={1.5} fill={COLOR.frond} />
            </Pattern>
          </Defs>
          <Path d={outline} fill={`url(#${rowsId})`} fillRule="evenodd" />
        </>
      )}
      {healthy ? <Path d={healthy} stroke={TONE.good.ink} {...fronds} /> : null}
      {ailing ? <Path d={ailing} stroke={TONE.bad.ink} {...fronds} /> : null}
    </Svg>
  );
});
