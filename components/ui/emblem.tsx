import { View } from 'react-native';

import { LogoMark } from '@/components/logo-mark';

import { Icon, type IconName } from './icon';
import { NavyGradient } from './navy-gradient';
import { ToneView } from './tone-view';
import type { Tone } from './tones';

export interface EmblemProps {
  /** Defaults to the logo. */
  icon?: IconName;
  tone?: Tone;
  size?: number;
}

/** The picture of empty, waiting and result states: a symbol on a navy disc with a halo. */
export function Emblem({ icon, tone = 'neutral', size = 148 }: EmblemProps) {
  const discSize = size * 0.75;
  return (
    <ToneView
      tone={tone}
      className="items-center justify-center self-center rounded-full"
      style={{ width: size, height: size }}
    >
      <View
        className="items-center justify-center overflow-hidden rounded-full"
        style={{ width: discSize, height: discSize }}
      >
        <NavyGradient />
        <View>
          {icon ? (
            <Icon name={icon} size={size * 0.34} color="gold" />
          ) : (
            <LogoMark size={size * 0.42} />
          )}
        </View>
      </View>
    </ToneView>
  );
}
