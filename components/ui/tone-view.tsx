import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { TONES, type Tone } from './tones';

/** A view with the background of `tone`. */
export function ToneView({ tone, style, ...props }: ViewProps & { tone: Tone }) {
  const { colors } = useTheme();
  return <View style={[{ backgroundColor: colors[TONES[tone].background] }, style]} {...props} />;
}
