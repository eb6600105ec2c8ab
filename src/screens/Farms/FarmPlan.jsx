import { memo, useId } from 'react';
import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';
import { COLOR, TONE } from '../../constants/theme.js';
import { planPaths } from './planPaths.js';

/** A farm drawn from its own records, so that it shows at once and with no network. */
export default memo(function FarmPlan({ boundary, grove, width, height }) {
  const rowsId = useId();
  const { outline, rowAngle, radius, healthy, ailing } = planPaths(boundary, grove, width, height);
  const shadow = `translate(${radius * 0.25} ${radius * 0.25})`;
  return (
    <Svg width={width} height={height} aria-hidden>
      <Rect width={width} height={height} fill={COLOR.soil} />
      <Path d={outline} fill="none" stroke={COLOR.sand} strokeWidth={12} strokeLinejoin="round" />
      <Path
        d={outline}
        fill={COLOR.tilled}
        fillRule="evenodd"
        stroke={COLOR.lime}
        strokeWidth={2}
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
              <Circle cx={2.5} cy={2.5} r={1.9} fill={TONE.good.ink} />
            </Pattern>
          </Defs>
          <Path d={outline} fill={`url(#${rowsId})`} fillRule="evenodd" />
        </>
      )}
      {healthy ? <Path d={healthy} transform={shadow} fill={COLOR.forest} opacity={0.25} /> : null}
      {healthy ? <Path d={healthy} fill={TONE.good.ink} /> : null}
      {ailing ? <Path d={ailing} fill={TONE.bad.ink} /> : null}
    </Svg>
  );
});
