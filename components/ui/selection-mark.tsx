import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { Icon } from './icon';

interface SelectionMarkProps {
  type: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** The picture of a radio button or checkbox. The `Touchable` around it has the role and state. */
export function SelectionMark({ type, isSelected }: SelectionMarkProps) {
  return (
    <View
      className={mergeClassNames(
        'h-[22px] w-[22px] items-center justify-center border-2',
        type === 'radio' ? 'rounded-full' : 'rounded-md',
        isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface',
      )}
    >
      {isSelected && type === 'radio' && <View className="h-2 w-2 rounded-full bg-onPrimary" />}
      {isSelected && type === 'checkbox' && <Icon name="checkmark" size={15} color="onPrimary" />}
    </View>
  );
}
