import type { EsimResponse } from '@/lib/api';
import type { PhoneInfo } from '@/lib/device/esim-installer';

export type ActivationDetails = Pick<
  EsimResponse,
  'smdpAddress' | 'activationCode' | 'smdpOid' | 'confirmationCodeRequired'
>;

const HOST_NAME_PATTERN = /^[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$/;
const MATCHING_ID_PATTERN = /^[A-Za-z0-9-]*$/;
const OID_PATTERN = /^\d+(\.\d+)+$/;

const INSTALL_LINK_HOSTS = { ios: 'esimsetup.apple.com', android: 'esimsetup.android.com' };

/**
 * Returns `LPA:1$<address>$<matching id>[$<OID>[$1]]` (GSMA SGP.22), or undefined if a field has a
 * character that would corrupt the string, its QR code or its link.
 */
export function buildActivationString(details: ActivationDetails): string | undefined {
  const { smdpAddress, activationCode, smdpOid, confirmationCodeRequired } = details;
  const isValid =
    HOST_NAME_PATTERN.test(smdpAddress) &&
    MATCHING_ID_PATTERN.test(activationCode) &&
    (smdpOid === null || OID_PATTERN.test(smdpOid));
  if (!isValid) {
    return undefined;
  }
  const fields = ['LPA:1', smdpAddress, activationCode];
  if (confirmationCodeRequired) {
    fields.push(smdpOid ?? '', '1');
  } else if (smdpOid !== null) {
    fields.push(smdpOid);
  }
  return fields.join('$');
}

/** The system's installer expects `$` and `:` unescaped. */
export function buildInstallLink(
  platform: PhoneInfo['platform'],
  activationString: string,
): string {
  return `https://${INSTALL_LINK_HOSTS[platform]}/esim_qrcode_provisioning?carddata=${activationString}`;
}
