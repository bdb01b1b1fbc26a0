import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { mergeClassNames } from '@/lib/class-names';
import { playSelectionHaptic } from '@/lib/haptics';

import { Touchable } from './touchable';

const THUMB_TRANSITION = LinearTransition.duration(150);

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      className="h-11 justify-center"
    >
      <View
        className={mergeClassNames(
          'w-[51px] rounded-full p-0.5',
          value ? 'items-end bg-green' : 'items-start bg-outline',
        )}
      >
        <Animated.View layout={THUMB_TRANSITION}>
          <View className="h-[27px] w-[27px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
