/** Colours that are the same in the light and the dark theme. */
const brandColors = {
  navy: '#1A3C5E',
  deepNavy: '#0B1F36',
  gold: '#E6BE5A',
  mist: '#C3D0E0',
  white: '#FFFFFF',
  // Status colours for use on navy, and for bars and switches.
  mint: '#7FE3B2',
  amber: '#F29D38',
  coral: '#FF8A8A',
  green: '#1F9D5C',
};

const lightColors = {
  background: '#F5F7FA',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  subtle: '#EAF0F7',
  border: '#E2E7EE',
  outline: '#8392A5',
  foreground: '#0F1B2A',
  muted: '#5B6878',
  primary: '#1A3C5E',
  onPrimary: '#FFFFFF',
  accent: '#805C0B',
  accentSoft: '#FBF3DC',
  success: '#146C43',
  successSoft: '#E3F5EB',
  warning: '#8F5200',
  warningSoft: '#FDF0DC',
  danger: '#B92B35',
  dangerSoft: '#FDEAEB',
};

/** @type {typeof lightColors} */
const darkColors = {
  background: '#0B1118',
  surface: '#151D28',
  raised: '#34465D',
  subtle: '#1D2938',
  border: '#253142',
  outline: '#66778C',
  foreground: '#EEF3F9',
  muted: '#98A6B8',
  primary: '#E6BE5A',
  onPrimary: '#0B1F36',
  accent: '#E6BE5A',
  accentSoft: '#2E2814',
  success: '#5BD49A',
  successSoft: '#12301F',
  warning: '#F2B65A',
  warningSoft: '#33260F',
  danger: '#FF9494',
  dangerSoft: '#3A1719',
};

module.exports = { brandColors, lightColors, darkColors };
