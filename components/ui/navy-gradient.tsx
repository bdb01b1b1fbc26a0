import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { brandColors } from '@/theme.config';

/** Fills its parent with the brand's gradient. */
export function NavyGradient() {
  return (
    <LinearGradient
      colors={[brandColors.navy, brandColors.deepNavy]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
