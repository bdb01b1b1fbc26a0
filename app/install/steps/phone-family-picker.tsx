import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

import { PHONE_FAMILIES, type PhoneFamily } from './phone-family';

const FAMILY_ICONS = {
  iphone: 'logo-apple',
  pixel: 'logo-google',
  samsung: 'logo-android',
} as const;

interface PhoneFamilyPickerProps {
  family: PhoneFamily;
  onChange: (family: PhoneFamily) => void;
}

/** The "Steps for" heading, with the control that switches the phone. */
export function PhoneFamilyPicker({ family, onChange }: PhoneFamilyPickerProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const phone = t(`install.phones.${family}.name`);
  return (
    <View className="-my-1 flex-row items-center gap-3 ps-1">
      <Text role="heading" variant="label" color="muted" className="flex-1 uppercase">
        {t('install.phones.stepsFor')}
      </Text>
      <Touchable
        label={t('install.phones.change', { phone })}
        onPress={() => setIsOpen(true)}
        className="min-h-11 justify-center"
      >
        <View className="flex-row items-center gap-1 rounded-full bg-subtle px-3.5 py-2">
          <Text variant="caption" weight="bold">
            {phone}
          </Text>
          <Icon name="chevron-down" size={14} color="foreground" isInline />
        </View>
      </Touchable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('install.phones.question')}>
        <ListGroup>
          {PHONE_FAMILIES.map((option) => (
            <OptionRow
              key={option}
              title={t(`install.phones.${option}.name`)}
              subtitle={t(`install.phones.${option}.description`)}
              icon={FAMILY_ICONS[option]}
              isSelected={option === family}
              onPress={() => {
                onChange(option);
                setIsOpen(false);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </View>
  );
}
