import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { ToneView } from './tone-view';
import { TONES, type Tone } from './tones';
import { Touchable } from './touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'pricetag',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  /** `danger` is for errors, and screen readers announce it when it appears. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, title, tone = 'neutral', icon, action }: NoticeProps) {
  const color = tone === 'neutral' ? 'foreground' : TONES[tone].color;
  const isError = tone === 'danger';

  useEffect(() => {
    if (isError) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isError, message]);

  return (
    <ToneView tone={tone} className="flex-row gap-3 rounded-control px-3.5 py-3">
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={19} color={color} isInline />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="caption" weight="extrabold" color={color}>
            {title}
          </Text>
        ) : null}
        <Text
          role={isError ? 'alert' : undefined}
          variant="caption"
          weight="semibold"
          color={color}
        >
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            onPress={action.onPress}
            className="-mb-3 -mt-1.5 min-h-11 min-w-11 justify-center self-start py-3"
          >
            <Text variant="caption" weight="bold" color={color} className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </ToneView>
  );
}
