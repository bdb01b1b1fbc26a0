import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/class-names';

import type { PhoneFamily } from './phone-family';
import { STEP_CONTROLS, type SettingsControl, type SettingsStep } from './settings-steps';

// iOS groups rows on a card, Pixel lists them flat, and Samsung rounds everything.
const FAMILY_CLASS_NAMES = {
  iphone: { list: 'rounded-[10px] bg-surface', row: 'rounded-[10px]', icon: 'rounded' },
  pixel: { list: '', row: 'rounded-md', icon: 'rounded-full' },
  samsung: { list: 'rounded-[20px] bg-surface', row: 'rounded-[20px]', icon: 'rounded-full' },
} as const;

// The drawing repeats the step's text, so it need not grow as much.
const MAX_FONT_SCALE = 1.3;

interface SettingsMockupProps {
  family: PhoneFamily;
  step: SettingsStep;
}

/** A drawing of the phone's settings page for `step`, with the row to use highlighted. */
export function SettingsMockup({ family, step }: SettingsMockupProps) {
  const { t } = useTranslation();
  const classNames = FAMILY_CLASS_NAMES[family];
  const isIphone = family === 'iphone';
  return (
    <View aria-hidden className="gap-2 rounded-control bg-subtle px-2.5 pb-2.5 pt-2">
      <View className="flex-row items-center gap-2">
        <Icon name={family === 'pixel' ? 'arrow-back' : 'chevron-back'} size={14} color="muted" />
        <Text
          variant={isIphone ? 'label' : 'caption'}
          weight={family === 'pixel' ? 'medium' : 'bold'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={mergeClassNames('flex-1', isIphone && 'me-5 text-center')}
        >
          {t(`install.steps.${family}.${step}.page`)}
        </Text>
      </View>
      <View className={classNames.list}>
        <View className="h-7 flex-row items-center gap-2 px-3 opacity-30">
          <View className={mergeClassNames('h-3 w-3 bg-outline', classNames.icon)} />
          <View className="h-1.5 w-2/5 rounded-full bg-outline" />
        </View>
        <View
          className={mergeClassNames(
            'min-h-10 flex-row items-center gap-2 border-[1.5px] border-gold bg-accentSoft px-3 py-1',
            classNames.row,
          )}
        >
          <Text
            variant="caption"
            weight="bold"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="flex-1"
          >
            {t(`install.steps.${family}.${step}.row`)}
          </Text>
          <MockupControl control={STEP_CONTROLS[step]} isIphone={isIphone} />
        </View>
      </View>
    </View>
  );
}

function MockupControl({ control, isIphone }: { control: SettingsControl; isIphone: boolean }) {
  switch (control) {
    case 'link':
      return <Icon name="chevron-forward" size={15} color="accent" />;
    case 'add':
      return <Icon name="add" size={18} color="accent" />;
    case 'selected':
      return isIphone ? (
        <Icon name="checkmark" size={18} />
      ) : (
        <SelectionMark type="radio" isSelected />
      );
    case 'switchOn':
      return (
        <View
          className={mergeClassNames(
            'w-9 items-end rounded-full p-0.5',
            isIphone ? 'bg-green' : 'bg-primary',
          )}
        >
          <View className="h-[18px] w-[18px] rounded-full bg-white" />
        </View>
      );
    case 'switchOff':
      return (
        <View className="w-9 items-start rounded-full bg-outline p-0.5">
          <View className="h-[18px] w-[18px] rounded-full bg-white" />
        </View>
      );
    case 'none':
      return null;
  }
}
