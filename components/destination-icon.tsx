import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Flag } from '@/components/flag';
import { buildRegionSilhouette, SILHOUETTE_SIZE } from '@/lib/dot-map';
import { brandColors } from '@/theme.config';

type DestinationIconProps = {
  destination: { id: string; type: 'country' | 'regional' | 'global'; isoCodes: readonly string[] };
  size: number;
};

export const DestinationIcon = memo(function DestinationIcon({
  destination,
  size,
}: DestinationIconProps) {
  const { id, type, isoCodes } = destination;
  if (type === 'country') return <Flag isoCode={isoCodes[0] ?? ''} size={size} />;
  if (id === 'europe') return <Flag isoCode="EU" size={size} />;

  const center = SILHOUETTE_SIZE / 2;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        overflow: 'hidden',
        backgroundColor: brandColors.navy,
      }}
    >
      <Svg width={size} height={size} viewBox={`0 0 ${SILHOUETTE_SIZE} ${SILHOUETTE_SIZE}`}>
        {type === 'global' ? <Globe /> : <RegionSilhouette isoCodes={isoCodes} />}
        {/* Separates the disc from a navy header or card. */}
        <Circle
          cx={center}
          cy={center}
          r={center}
          fill="none"
          stroke={brandColors.white}
          strokeOpacity={0.18}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
});

function RegionSilhouette({ isoCodes }: { isoCodes: readonly string[] }) {
  const paths = useMemo(() => buildRegionSilhouette(isoCodes), [isoCodes]);
  if (!paths) return <Globe />;

  // Dots wider than their spacing merge into solid shapes.
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={paths.landPath} stroke={brandColors.white} strokeOpacity={0.18} strokeWidth={1.5} />
      <Path d={paths.coveredPath} stroke={brandColors.gold} strokeWidth={2} />
    </G>
  );
}

function Globe() {
  return (
    <G fill="none" stroke={brandColors.gold} strokeWidth={2.6}>
      <Circle cx={32} cy={32} r={18} />
      <Ellipse cx={32} cy={32} rx={8} ry={18} />
      <Path d="M15 26h34M15 38h34" />
    </G>
  );
}
