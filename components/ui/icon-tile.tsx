import { Icon, type IconName } from './icon';
import { ToneView } from './tone-view';
import { TONES, type Tone } from './tones';

export function IconTile({ icon, tone = 'neutral' }: { icon: IconName; tone?: Tone }) {
  return (
    <ToneView tone={tone} className="h-10 w-10 items-center justify-center rounded-xl">
      <Icon name={icon} size={19} color={TONES[tone].color} />
    </ToneView>
  );
}
