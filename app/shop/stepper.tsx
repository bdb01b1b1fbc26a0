import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { playSelectionHaptic } from '@/lib/haptics';

interface StepperProps {
  label: string;
  /** In ascending order. `value` may lie between two of them. */
  steps: number[];
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({ label, steps, value, formatValue, onChange }: StepperProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  function renderButton(direction: 'decrease' | 'increase', step: number | undefined) {
    return (
      <IconButton
        icon={direction === 'increase' ? 'add' : 'remove'}
        variant="subtle"
        label={t(`shop.stepper.${direction}`, { label })}
        disabled={step === undefined}
        onPress={() => {
          if (step !== undefined) {
            playSelectionHaptic();
            AccessibilityInfo.announceForAccessibility(formatValue(step));
            onChange(step);
          }
        }}
      />
    );
  }

  const previousStep = steps.filter((step) => step < value).at(-1);
  const nextStep = steps.find((step) => step > value);
  return (
    <View
      className={hasLargeText ? 'gap-1 py-2' : 'flex-row items-center justify-between gap-2 py-2'}
    >
      <Text weight="semibold" className="shrink">
        {label}
      </Text>
      <View className="flex-row items-center gap-1">
        {renderButton('decrease', previousStep)}
        <Text variant="subheading" className="min-w-[68px] text-center">
          {formatValue(value)}
        </Text>
        {renderButton('increase', nextStep)}
      </View>
    </View>
  );
}
