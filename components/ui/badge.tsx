import { Icon, type IconName } from './icon';
import { Text } from './text';
import { ToneView } from './tone-view';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const color = tone === 'neutral' ? 'muted' : TONES[tone].color;
  return (
    <ToneView tone={tone} className="flex-row items-center gap-1 rounded-full px-2.5 py-1">
      {icon && <Icon name={icon} size={icon === 'ellipse' ? 9 : 13} color={color} />}
      <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </ToneView>
  );
}
