/** The logo's geometry, shared by `LogoMark` and the generated app icons. */
export const logoGeometry = {
  size: 32,
  cardPath:
    'M7.7 0h12.9L29 8.4v18.9a4.7 4.7 0 0 1-4.7 4.7H7.7A4.7 4.7 0 0 1 3 27.3V4.7A4.7 4.7 0 0 1 7.7 0z',
  signalPath: 'M8.7 14.2a10.3 10.3 0 0 1 14.6 0M12.15 17.5a5.4 5.4 0 0 1 7.7 0M8.3 25.1h15.4',
  signalStrokeWidth: 2.3,
  signalDot: { cx: 16, cy: 21, r: 1.7 },
} as const;
