import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/detail-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/hooks/use-is-online';
import type { EsimResponse } from '@/lib/api';

import { IllustratedCard } from '../illustrated-card';
import type { PhoneFamily } from '../steps/phone-family';
import { PhoneFamilyPicker } from '../steps/phone-family-picker';
import { SimSettingsButton } from '../steps/sim-settings-button';
import { StepInstruction } from '../steps/step-list';
import { CheckHeading } from './check-heading';
import { CoverageCheck } from './coverage-check';
import type { Check } from './diagnosis';
import { InstallErrorList } from './install-error-list';
import { ProblemCheck } from './problem-check';

interface CheckContentProps {
  check: Check;
  esim: EsimResponse | undefined;
  family: PhoneFamily;
  onFamilyChange: (family: PhoneFamily) => void;
}

/** One step of the troubleshooter. */
export function CheckContent({ check, esim, family, onFamilyChange }: CheckContentProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  switch (check.type) {
    case 'problem':
      return esim && <ProblemCheck esimId={esim.id} problem={check.problem} />;
    case 'coverage':
      return esim && <CoverageCheck esimId={esim.id} plans={check.plans} />;
    case 'setting':
      return (
        <>
          <CheckHeading
            title={t(`install.stepTitles.${check.step}`)}
            message={t(`install.troubleshooter.reasons.${check.step}`)}
          />
          <PhoneFamilyPicker family={family} onChange={onFamilyChange} />
          <Card>
            <StepInstruction family={family} step={check.step} />
          </Card>
          {check.step === 'setApn' && esim?.apn && (
            <ListGroup>
              <DetailRow name={t('install.details.apn')} value={esim.apn} />
            </ListGroup>
          )}
          {!esim?.companion && <SimSettingsButton />}
          {check.step === 'enableLine' && esim && (
            <Button
              variant="link"
              label={t('install.troubleshooter.lineMissing')}
              onPress={() => navigation.navigate('Reinstall', { esimId: esim.id })}
            />
          )}
        </>
      );
    case 'installErrors':
      return (
        <>
          <CheckHeading
            title={t('install.errors.question')}
            message={t('install.troubleshooter.errorsHint')}
          />
          <InstallErrorList esimId={esim?.id} />
        </>
      );
    case 'support':
      return (
        <>
          <IllustratedCard
            badge={{ icon: 'chatbubbles', tone: 'neutral' }}
            title={t('install.troubleshooter.support.title')}
            message={t('install.troubleshooter.support.message')}
          />
          {esim && (
            <ListGroup>
              <DetailRow name={t('install.details.iccid')} value={esim.iccid} />
            </ListGroup>
          )}
          {!isOnline && <Notice icon="wifi" message={t('install.troubleshooter.findWifi')} />}
        </>
      );
  }
}
