import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { buildDotMap, type DotMapOptions } from '@/lib/dot-map';
import { brandColors } from '@/theme.config';

/** Faint dots for land and gold dots for `isoCodes`, drawn for a navy background. */
export const DotMap = memo(function DotMap(props: DotMapOptions) {
  const { isoCodes, width, height, frame, focusSide, topInset } = props;
  const { viewBox, landPath, coveredPath, marker, globe } = useMemo(
    () => buildDotMap({ isoCodes, width, height, frame, focusSide, topInset }),
    [isoCodes, width, height, frame, focusSide, topInset],
  );

  return (
    <View aria-hidden style={{ width, height, pointerEvents: 'none' }}>
      <Svg width={width} height={height} viewBox={viewBox}>
        {globe && (
          <Circle
            cx={globe.center.x}
            cy={globe.center.y}
            r={globe.radius}
            fill={brandColors.deepNavy}
            fillOpacity={0.5}
            stroke={brandColors.white}
            strokeOpacity={0.3}
            strokeWidth={0.3}
          />
        )}
        <G fill="none" strokeLinecap="round">
          <Path
            d={landPath}
            stroke={brandColors.white}
            strokeOpacity={globe ? 0.5 : 0.14}
            strokeWidth={0.56}
          />
          <Path d={coveredPath} stroke={brandColors.gold} strokeWidth={0.7} />
        </G>
        {marker && (
          <G fill={brandColors.gold} stroke={brandColors.gold} strokeWidth={0.2}>
            <Circle cx={marker.x} cy={marker.y} r={6} fillOpacity={0.08} strokeOpacity={0.3} />
            <Circle cx={marker.x} cy={marker.y} r={3.4} fillOpacity={0.16} strokeOpacity={0.7} />
            <Circle cx={marker.x} cy={marker.y} r={1.2} />
          </G>
        )}
      </Svg>
    </View>
  );
});
