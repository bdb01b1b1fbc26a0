import type { ColorToken } from '@/lib/theme';

/** Pairs of a background and a colour that is readable on it. */
export const TONES = {
  neutral: { background: 'subtle', color: 'primary' },
  accent: { background: 'accentSoft', color: 'accent' },
  success: { background: 'successSoft', color: 'success' },
  warning: { background: 'warningSoft', color: 'warning' },
  danger: { background: 'dangerSoft', color: 'danger' },
} as const satisfies Record<string, { background: ColorToken; color: ColorToken }>;

export type Tone = keyof typeof TONES;
