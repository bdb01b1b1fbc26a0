import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useDevice } from '@/hooks/use-device';
import { useEsimSupport } from '@/hooks/use-esim-support';
import type { ScreenProps } from '@/lib/navigation';

import { IllustratedCard } from '../illustrated-card';
import { usePhoneFamily } from '../steps/phone-family';
import { PhoneFamilyPicker } from '../steps/phone-family-picker';
import { StepInstruction } from '../steps/step-list';

const SUPPORT_BADGES = {
  yes: { icon: 'checkmark', tone: 'success' },
  no: { icon: 'close', tone: 'warning' },
  unknown: { icon: 'help', tone: 'neutral' },
} as const;

const LOCK_CHECK = { step: 'checkLock', icon: 'lock-open' } as const;
const EID_CHECK = { step: 'findEid', icon: 'hardware-chip' } as const;

export function CompatibilityScreen({ navigation }: ScreenProps<'Compatibility'>) {
  const { t } = useTranslation();
  const { phone } = useDevice().esimInstaller;
  const support = useEsimSupport();
  const [family, setFamily] = usePhoneFamily();
  const checks = support === 'yes' ? [LOCK_CHECK, EID_CHECK] : [EID_CHECK, LOCK_CHECK];
  return (
    <Screen
      header={<ScreenHeader title={t('install.compatibility.title')} />}
      footer={<Button label={t('install.compatibility.done')} onPress={navigation.goBack} />}
    >
      <IllustratedCard
        badge={SUPPORT_BADGES[support]}
        title={t(`install.compatibility.${support}.title`)}
        message={t(`install.compatibility.${support}.message`)}
      >
        {phone.modelName ? (
          <View className="items-center">
            <Badge icon="phone-portrait-outline" label={phone.modelName} />
          </View>
        ) : null}
      </IllustratedCard>
      <PhoneFamilyPicker family={family} onChange={setFamily} />
      <ListGroup>
        {checks.map(({ step, icon }) => (
          <View key={step} className="pb-4">
            <ListRow
              icon={icon}
              title={t(`install.stepTitles.${step}`)}
              subtitle={t(`install.compatibility.reasons.${step}`)}
            />
            <StepInstruction family={family} step={step} />
          </View>
        ))}
      </ListGroup>
      {family === 'iphone' && <Notice message={t('install.compatibility.regionalIphones')} />}
      <Notice tone="success" icon="shield-checkmark" message={t('install.compatibility.refund')} />
    </Screen>
  );
}
