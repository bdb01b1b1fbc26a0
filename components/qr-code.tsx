import { View } from 'react-native';
import QRCode, { type QRCodeProps } from 'react-native-qrcode-svg';

import { brandColors } from '@/theme.config';

// Scanners need a margin of four modules. The smallest code that the app shows has 29.
const QUIET_ZONE_RATIO = 4 / 29;

interface QrCodeProps extends Pick<QRCodeProps, 'getRef'> {
  value: string;
  label: string;
  size?: number;
}

/** Dark on white in both themes, since many scanners cannot read an inverted code. */
export function QrCode({ value, label, size = 232, getRef }: QrCodeProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center overflow-hidden rounded-2xl border border-border bg-white"
    >
      <QRCode
        value={value}
        size={size}
        quietZone={Math.ceil(size * QUIET_ZONE_RATIO)}
        color={brandColors.deepNavy}
        backgroundColor={brandColors.white}
        getRef={getRef}
      />
    </View>
  );
}
