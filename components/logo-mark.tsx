import Svg, { Circle, Path } from 'react-native-svg';

import { logoGeometry } from '@/lib/logo';
import { brandColors } from '@/theme.config';

type LogoMarkProps = {
  /** Side of the square box, in points. The SIM fills its height. */
  size: number;
};

export function LogoMark({ size }: LogoMarkProps) {
  const viewBox = `0 0 ${logoGeometry.size} ${logoGeometry.size}`;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox}>
      <Path d={logoGeometry.cardPath} fill={brandColors.gold} />
      <Path
        d={logoGeometry.signalPath}
        fill="none"
        stroke={brandColors.deepNavy}
        strokeWidth={logoGeometry.signalStrokeWidth}
        strokeLinecap="round"
      />
      <Circle {...logoGeometry.signalDot} fill={brandColors.deepNavy} />
    </Svg>
  );
}
