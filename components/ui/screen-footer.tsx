import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenFooterProps extends Pick<ViewProps, 'onLayout'> {
  children: ReactNode;
}

/** Holds a screen's primary action above the home bar and the keyboard. */
export function ScreenFooter({ children, onLayout }: ScreenFooterProps) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={onLayout}
        className="gap-2 border-t border-border bg-surface px-4 pt-3"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
