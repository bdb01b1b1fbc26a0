import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { RichText } from '@/components/ui/rich-text';
import { Text } from '@/components/ui/text';

import type { PhoneFamily } from './phone-family';
import { SettingsMockup } from './settings-mockup';
import type { SettingsStep } from './settings-steps';

/** What to do in the phone's settings, in words and as a drawing. */
export function StepInstruction({ family, step }: { family: PhoneFamily; step: SettingsStep }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      <RichText>{t(`install.steps.${family}.${step}.text`)}</RichText>
      <SettingsMockup family={family} step={step} />
    </View>
  );
}

export function StepList({ family, steps }: { family: PhoneFamily; steps: SettingsStep[] }) {
  return (
    <ListGroup>
      {steps.map((step, index) => (
        <View key={step} className="flex-row gap-3 py-3.5">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-subtle">
            <Text variant="caption" weight="bold" color="primary" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </View>
          <View className="flex-1 pt-[3px]">
            <StepInstruction family={family} step={step} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}
