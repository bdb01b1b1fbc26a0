import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useSignOut } from '@/hooks/use-sign-out';
import { useStoredValue } from '@/hooks/use-stored-value';
import { useGetMeQuery } from '@/lib/api';
import { pendingClaimToken } from '@/lib/claim-link';
import { formatPhoneNumber } from '@/lib/phone-number';

/** Signs out and keeps the claim link, so that the right number can claim it. */
export function SwitchNumberAction({ token }: { token: string }) {
  const { t } = useTranslation();
  const phone = useGetMeQuery().data?.phone;
  const signOut = useSignOut();
  const [, setPendingToken] = useStoredValue(pendingClaimToken);
  const switchNumber = useAsyncAction(async () => {
    await signOut();
    setPendingToken(token);
  });
  return (
    <>
      {phone && (
        <Notice message={t('companions.claim.signedInAs', { phone: formatPhoneNumber(phone) })} />
      )}
      {switchNumber.errorMessage && <Notice tone="danger" message={switchNumber.errorMessage} />}
      <Button
        label={t('companions.claim.switchNumber')}
        onPress={switchNumber.run}
        isLoading={switchNumber.isRunning}
      />
    </>
  );
}
