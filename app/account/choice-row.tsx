import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';

import { SettingRow } from './setting-row';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  /** Describes the current choice in the row. */
  summary: string;
  options: { value: Value; title: string; subtitle?: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown in the sheet, above the options. */
  children?: ReactNode;
}

/** A setting whose row opens a sheet with its options. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  summary,
  options,
  value,
  onChange,
  children,
}: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow icon={icon} title={title} summary={summary} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        {children}
        <View role="radiogroup" aria-label={title}>
          <ListGroup>
            {options.map(({ value: optionValue, ...row }) => (
              <OptionRow
                key={optionValue}
                {...row}
                isSelected={optionValue === value}
                onPress={() => {
                  setIsOpen(false);
                  onChange(optionValue);
                }}
              />
            ))}
          </ListGroup>
        </View>
      </Sheet>
    </>
  );
}
