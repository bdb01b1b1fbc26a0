import { Text } from './ui/text';
import { ToneView } from './ui/tone-view';

export function CompanionAvatar({ name, size = 40 }: { name: string; size?: number }) {
  const [initial] = Array.from(name);
  return (
    <ToneView
      aria-hidden
      tone="accent"
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size }}
    >
      <Text variant={size > 40 ? 'heading' : 'subheading'} color="accent" allowFontScaling={false}>
        {initial?.toUpperCase()}
      </Text>
    </ToneView>
  );
}
