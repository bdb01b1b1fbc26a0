import { View } from 'react-native';

import { LogoMark } from './logo-mark';
import { Text } from './ui/text';

/** The logo with the name, for navy backgrounds. */
export function Wordmark({ size = 26 }: { size?: number }) {
  return (
    <View className="flex-row items-center gap-2">
      <LogoMark size={size} />
      <Text
        variant="heading"
        color="white"
        maxFontSizeMultiplier={1.2}
        style={{ fontSize: size * 0.66 }}
      >
        Landfall
      </Text>
    </View>
  );
}
