import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DotMap } from '@/components/dot-map';
import { useIsRightToLeft } from '@/hooks/use-language';

import { NavyGradient } from './navy-gradient';

const NO_COUNTRIES: string[] = [];

interface HeroProps {
  /** The dot map behind the content: the world, or framed on these countries. */
  map?: 'world' | 'none' | { isoCodes: string[] };
  children: ReactNode;
}

/**
 * The navy header. It runs under the status bar, and ends with the rounded top edge of the page.
 * Keep it outside the screen's scrolling content, so that the status bar stays on navy.
 */
export function Hero({ map = 'world', children }: HeroProps) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const isFocused = useIsFocused();
  const isRightToLeft = useIsRightToLeft();
  return (
    <View className="overflow-hidden">
      {isFocused && <StatusBar style="light" />}
      {/* Ends above the bottom edge, where a fractional pixel would show it as a line. */}
      <View className="absolute inset-x-0 bottom-0.5 top-0 overflow-hidden">
        <NavyGradient />
        {height > 0 && map !== 'none' && (
          <DotMap
            frame={map === 'world' ? 'world' : 'destination'}
            isoCodes={map === 'world' ? NO_COUNTRIES : map.isoCodes}
            width={width}
            height={height}
            topInset={insets.top}
            focusSide={isRightToLeft ? 'left' : 'right'}
          />
        )}
      </View>
      <View
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        className="gap-3 px-5 pb-5"
        style={{ paddingTop: insets.top + 10 }}
      >
        {children}
      </View>
      <View className="h-5 rounded-t-3xl bg-background" />
    </View>
  );
}
