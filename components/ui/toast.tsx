import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';

import { Icon } from './icon';
import { Text } from './text';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 116;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastMessage message={text1} isError={false} />,
  error: ({ text1 }) => <ToastMessage message={text1} isError />,
};

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'success', text1: message, visibilityTime: 2500 });
}

export function showErrorToast(message: string): void {
  playErrorHaptic();
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'error', text1: message, visibilityTime: 5000 });
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

function ToastMessage({ message, isError }: { message?: string; isError: boolean }) {
  if (!message) {
    return null;
  }
  return (
    <View className="mx-4 flex-row items-center gap-2.5 rounded-control border border-white/15 bg-deepNavy px-4 py-3">
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'coral' : 'mint'}
      />
      <Text variant="caption" weight="semibold" color="white" className="shrink">
        {message}
      </Text>
    </View>
  );
}
