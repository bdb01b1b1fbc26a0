import { playSelectionHaptic } from '@/lib/haptics';

import { ListRow, type ListRowProps } from './list-row';
import { SelectionMark } from './selection-mark';
import { Touchable } from './touchable';

interface OptionRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'leading'
> {
  type?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

/** A list row that is one choice of several. */
export function OptionRow({ type = 'radio', isSelected, onPress, ...row }: OptionRowProps) {
  return (
    <Touchable
      role={type}
      label={[row.title, row.subtitle].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <ListRow {...row} trailing={<SelectionMark type={type} isSelected={isSelected} />} />
    </Touchable>
  );
}
