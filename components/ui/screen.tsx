import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@/hooks/use-refresh-control';

import { ScreenFooter } from './screen-footer';

const CONTENT_MARGIN = 16;

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Set to false when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A screen inside the safe area: a fixed header, scrolling content and a fixed footer. */
export function Screen({ header, footer, onRefresh, isScrollable = true, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = footer || hasTabBar ? 0 : insets.bottom;
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + CONTENT_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset + CONTENT_MARGIN }}
        >
          <View className="grow gap-3 px-4 pt-1">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1" style={{ paddingBottom: bottomInset }}>
          {children}
        </View>
      )}
      {footer && (
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      )}
    </View>
  );
}
