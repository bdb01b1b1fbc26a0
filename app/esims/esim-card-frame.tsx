import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { DotMap } from '@/components/dot-map';
import { NavyGradient } from '@/components/ui/navy-gradient';
import { useIsRightToLeft } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import { mergeClassNames } from '@/lib/class-names';

const CUT_SIZE = 36;
// The map's gold dots then end above the remaining data.
const MAP_HEIGHT = 112;
// The map's gold dots then stay within the 38% of the card that the header leaves free.
const MAP_WIDTH_RATIO = 0.8;

interface EsimCardFrameProps {
  isoCodes: string[];
  /** Dims the map of a plan that has ended. */
  isMapDimmed: boolean;
  children: ReactNode;
}

/** The navy card in the shape of a SIM, with the covered countries on a dot map. */
export function EsimCardFrame({ isoCodes, isMapDimmed, children }: EsimCardFrameProps) {
  const { colors } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View className="overflow-hidden rounded-[20px]">
        <NavyGradient />
        <View className={mergeClassNames('absolute end-1 top-1', isMapDimmed && 'opacity-40')}>
          {width > 0 && (
            <DotMap
              isoCodes={isoCodes}
              width={width * MAP_WIDTH_RATIO}
              height={MAP_HEIGHT}
              focusSide={isRightToLeft ? 'left' : 'right'}
            />
          )}
        </View>
        <View className="gap-4 p-[18px]">{children}</View>
      </View>
      <View aria-hidden className="pointer-events-none absolute -end-px -top-px">
        <Svg width={CUT_SIZE} height={CUT_SIZE} viewBox="0 0 1 1">
          <Polygon
            points={isRightToLeft ? '0,0 1,0 0,1' : '0,0 1,0 1,1'}
            fill={colors.background}
          />
        </Svg>
      </View>
    </View>
  );
}
