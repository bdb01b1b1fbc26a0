import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import type { ReferralOffer } from '@/hooks/use-referral-offer';

import { ReferralSteps } from './referral-steps';

export function ReferralStepsButton({ offer }: { offer: ReferralOffer }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('referrals.steps.title');
  return (
    <>
      <IconButton icon="help" variant="translucent" label={title} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <ReferralSteps offer={offer} />
      </Sheet>
    </>
  );
}
