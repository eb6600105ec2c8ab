import { memo, useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import { HEALTH_MARKS, PALM_MARKS } from '../../constants/mapTheme.js';
import { COLOR } from '../../constants/theme.js';
import { crownPath, heartPath, planPaths } from './planPaths.js';

const PATTERN_ROWS = 11;

function Crowns({ fronds, hearts, radius }) {
  const shadow = `translate(${radius * 0.25} ${radius * 0.25})`;
  return (
    <>
      <Path d={fronds} transform={shadow} fill={COLOR.forest} fillOpacity={0.25} />
      <Path d={fronds} fill={COLOR.oldFrond} />
      <Path d={hearts} fill={COLOR.youngFrond} />
    </>
  );
}

/** One crown, tiled over the farm, so that any number of palms costs the same to draw. */
function Rows({ outline, angle, step }) {
  const id = useId();
  const radius = step / 2;
  const centre = `M${radius} ${radius}`;
  return (
    <>
      <Defs>
        <Pattern
          id={id}
          width={step}
          height={step}
          patternUnits="userSpaceOnUse"
          patternTransform={`rotate(${angle})`}
        >
          <Circle cx={radius} cy={radius} r={radius * 0.7} fill={COLOR.frond} />
          <Crowns
            fronds={centre + crownPath(radius)}
            hearts={centre + heartPath(radius)}
            radius={radius}
          />
        </Pattern>
      </Defs>
      <Path d={outline} fill={`url(#${id})`} fillRule="evenodd" />
    </>
  );
}

/** A farm drawn from its own records, so that it shows at once and with no network. */
export default memo(function FarmPlan({ boundary, grove, width, height }) {
  const groundId = useId();
  const { outline, rowAngle, dots, ...crowns } = planPaths(boundary, grove, width, height);
  return (
    <Svg width={width} height={height} aria-hidden>
      <Defs>
        <LinearGradient id={groundId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={COLOR.soil} />
          <Stop offset="1" stopColor={COLOR.dampSoil} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${groundId})`} />
      <Path
        d={outline}
        fill="none"
        stroke={COLOR.sand}
        strokeWidth={height / 16}
        strokeLinejoin="round"
      />
      <Path d={outline} fill={COLOR.tilled} fillRule="evenodd" />
      {rowAngle !== undefined && (
        <Rows outline={outline} angle={rowAngle} step={Math.round(height / PATTERN_ROWS)} />
      )}
      <Path d={outline} fill="none" stroke={COLOR.lime} strokeWidth={2} strokeLinejoin="round" />
      {crowns.fronds ? <Crowns {...crowns} /> : null}
      {dots?.map(([health, path]) => (
        <Path key={health} d={path} fill={PALM_MARKS[HEALTH_MARKS[health]].color} />
      ))}
    </Svg>
  );
});
