import { useState } from 'react';
import { View } from 'react-native';

import { DotMap } from '@/components/dot-map';
import { LogoMark } from '@/components/logo-mark';
import { Icon, type IconName } from '@/components/ui/icon';
import { NavyGradient } from '@/components/ui/navy-gradient';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useIsRightToLeft } from '@/hooks/use-language';
import { mergeClassNames } from '@/lib/class-names';

const DRAWING_HEIGHT = 132;
// On a short screen or with large text the drawing shrinks, to bring the card's button into view.
const COMPACT_DRAWING_HEIGHT = 76;
const SIGNAL_BAR_HEIGHTS = [3, 5, 7, 9];
const NO_COUNTRIES: string[] = [];

const BADGE_CLASS_NAMES = { neutral: 'bg-white', success: 'bg-mint', warning: 'bg-amber' };

export function useIllustrationHeight(): number {
  return useIsShortScreen() ? COMPACT_DRAWING_HEIGHT : DRAWING_HEIGHT;
}

export interface PhoneIllustrationProps {
  badge?: { icon: IconName; tone: keyof typeof BADGE_CLASS_NAMES };
  /** The countries that the map shows in gold. Without any, it shows the world. */
  isoCodes?: string[];
  /** Adds the phone that the eSIM moves away from. */
  hasPreviousPhone?: boolean;
}

/** A navy banner with the top of a phone that holds the eSIM, in front of the dot map. */
export function PhoneIllustration({
  badge,
  isoCodes = NO_COUNTRIES,
  hasPreviousPhone = false,
}: PhoneIllustrationProps) {
  const isRightToLeft = useIsRightToLeft();
  const height = useIllustrationHeight();
  const [width, setWidth] = useState(0);
  const hasDestination = isoCodes.length > 0;
  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      className="justify-center overflow-hidden"
      style={{ height }}
    >
      <NavyGradient />
      <View className="absolute inset-0">
        {width > 0 && (
          <DotMap
            isoCodes={isoCodes}
            width={width}
            height={height}
            frame={hasDestination ? 'destination' : 'world'}
            focusSide={isRightToLeft ? 'left' : 'right'}
          />
        )}
      </View>
      <View className={hasDestination ? 'w-3/5' : undefined}>
        <View
          className="flex-row items-end justify-center gap-4"
          style={{ height: DRAWING_HEIGHT, transform: [{ scale: height / DRAWING_HEIGHT }] }}
        >
          {hasPreviousPhone && <PreviousPhone />}
          <Phone badge={badge} />
        </View>
      </View>
    </View>
  );
}

function Phone({ badge }: Pick<PhoneIllustrationProps, 'badge'>) {
  return (
    <View>
      <View className="-mb-2 h-[120px] w-[104px] items-center gap-4 rounded-t-[22px] border-[3px] border-mist bg-deepNavy pt-2">
        <View className="h-2.5 w-7 rounded-full bg-mist" />
        <View className="absolute start-2.5 top-2 flex-row items-end gap-px">
          {SIGNAL_BAR_HEIGHTS.map((height) => (
            <View key={height} className="w-[3px] rounded-sm bg-gold" style={{ height }} />
          ))}
        </View>
        <LogoMark size={56} />
      </View>
      {badge && (
        <View
          className={mergeClassNames(
            'absolute -end-5 top-7 h-11 w-11 items-center justify-center rounded-full border-[3px] border-deepNavy',
            BADGE_CLASS_NAMES[badge.tone],
          )}
        >
          <Icon name={badge.icon} size={24} color="deepNavy" />
        </View>
      )}
    </View>
  );
}

function PreviousPhone() {
  return (
    <>
      <View className="-mb-2 h-24 w-20 items-center gap-3.5 rounded-t-[18px] border-[3px] border-outline bg-deepNavy pt-2">
        <View className="h-2 w-6 rounded-full bg-outline" />
        <View className="opacity-30">
          <LogoMark size={40} />
        </View>
      </View>
      <View className="mb-8">
        <Icon name="arrow-forward" size={28} color="gold" />
      </View>
    </>
  );
}
