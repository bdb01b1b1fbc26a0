import { Platform, View } from 'react-native';

import { CopyButton } from './copy-button';
import { Text } from './ui/text';

const CODE_STYLE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontSize: 14,
  fontWeight: '700',
  writingDirection: 'ltr',
} as const;

/** A code or identifier, with its copy button. */
export function DetailRow({ name, value }: { name: string; value: string }) {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {name}
        </Text>
        <Text selectable style={CODE_STYLE}>
          {value}
        </Text>
      </View>
      <CopyButton text={value} name={name} />
    </View>
  );
}
