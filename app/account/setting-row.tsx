import { useWindowDimensions } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';

// Beyond these limits, a summary at the end of the row would split a long title mid-word.
const MIN_SCALED_WIDTH_FOR_INLINE_SUMMARY = 375;
const MAX_INLINE_SUMMARY_LENGTH = 12;

interface SettingRowProps {
  icon: IconName;
  title: string;
  /** Describes the current value. */
  summary?: string;
  onPress: () => void;
}

export function SettingRow({ summary = '', ...row }: SettingRowProps) {
  const { width, fontScale } = useWindowDimensions();
  const isInline =
    width / fontScale >= MIN_SCALED_WIDTH_FOR_INLINE_SUMMARY &&
    summary.length <= MAX_INLINE_SUMMARY_LENGTH;
  return isInline ? <ListRow {...row} value={summary} /> : <ListRow {...row} subtitle={summary} />;
}
