import { brandColors, darkColors, lightColors } from '@/theme.config';

export const themes = {
  light: { scheme: 'light', colors: { ...brandColors, ...lightColors } },
  dark: { scheme: 'dark', colors: { ...brandColors, ...darkColors } },
} as const;

export type Theme = (typeof themes)[keyof typeof themes];
export type ColorToken = keyof Theme['colors'];
