import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColours } from '@/ui';

/** Gentler ground than this is drawn as gentle, not stretched into mountains. */
const MIN_RANGE_M = 120;

/** Heights at even steps, as a filled outline. */
export function ProfileShape({
  heights,
  width,
  height,
}: {
  heights: readonly number[];
  width: number;
  height: number;
}): ReactNode {
  const { brand } = useColours();
  const lowestM = Math.min(...heights);
  const rangeM = Math.max(MIN_RANGE_M, Math.max(...heights) - lowestM);
  const points = heights.map((metres, i) => [
    (i * width) / (heights.length - 1),
    2 + (height * 0.9 - 2) * (1 - (metres - lowestM) / rangeM),
  ]);
  const outline = `M${points.join('L')}`;
  return (
    <Svg aria-hidden width={width} height={height} pointerEvents="none">
      <Path d={`${outline}V${height}H0Z`} fill={brand} fillOpacity={0.16} />
      <Path d={outline} fill="none" stroke={brand} strokeWidth={1.75} strokeLinejoin="round" />
    </Svg>
  );
}
