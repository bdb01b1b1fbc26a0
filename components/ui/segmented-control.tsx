import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import { playSelectionHaptic } from '@/lib/haptics';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-control bg-subtle px-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            className="min-h-12 flex-1 py-1"
          >
            <View
              className={mergeClassNames(
                'grow justify-center rounded-[11px] border px-1',
                isSelected ? 'border-border bg-raised' : 'border-transparent bg-subtle',
              )}
            >
              <Text
                weight={isSelected ? 'bold' : 'semibold'}
                color={isSelected ? 'foreground' : 'muted'}
                maxFontSizeMultiplier={1.3}
                className="text-center"
                style={{ fontSize: 14 }}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
