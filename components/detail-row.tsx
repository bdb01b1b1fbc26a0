import { Platform, useWindowDimensions, View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';

import { CopyButton } from './copy-button';
import { Text } from './ui/text';

const CODE_STYLE = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontSize: 14,
  fontWeight: '700',
  writingDirection: 'ltr',
} as const;

const CHARACTER_WIDTH = 0.6 * CODE_STYLE.fontSize;
// The screen's margins, the card's padding and the gap before the button.
const ROW_PADDING = 78;
// With the longest label, which is German.
const BUTTON_WIDTH = 116;
const ZERO_WIDTH_SPACE = '\u200b';

/** Lets a line break after each separator of a host name or an activation string. */
function addBreakOpportunities(value: string): string {
  return value.replace(/[.$]+/g, (separator) => separator + ZERO_WIDTH_SPACE);
}

/** A code or identifier, with its copy button. A long one gets the whole width, below the button. */
export function DetailRow({ name, value }: { name: string; value: string }) {
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const contentWidth = (value.length * CHARACTER_WIDTH + BUTTON_WIDTH) * fontScale;
  const fitsBesideButton = !hasLargeText && contentWidth <= width - ROW_PADDING;
  const copyButton = <CopyButton text={value} name={name} />;
  return (
    <View className="gap-1.5 py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption" color="muted">
            {name}
          </Text>
          {fitsBesideButton && <Text style={CODE_STYLE}>{value}</Text>}
        </View>
        {!hasLargeText && copyButton}
      </View>
      {!fitsBesideButton && <Text style={CODE_STYLE}>{addBreakOpportunities(value)}</Text>}
      {hasLargeText && copyButton}
    </View>
  );
}
