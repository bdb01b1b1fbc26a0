import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailRow } from '@/components/detail-row';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import type { EsimResponse } from '@/lib/api';

import { usePhoneFamily } from '../steps/phone-family';
import { PhoneFamilyPicker } from '../steps/phone-family-picker';
import { SimSettingsButton } from '../steps/sim-settings-button';
import { StepInstruction } from '../steps/step-list';
import { useArrivalChecklist } from './use-arrival-checklist';

const ITEMS = [
  { step: 'enableLine', icon: 'toggle' },
  { step: 'selectData', icon: 'cellular' },
  { step: 'enableRoaming', icon: 'airplane' },
  { step: 'avoidHomeCharges', icon: 'shield-checkmark' },
  { step: 'setApn', icon: 'key' },
] as const;

/** The settings to change on arrival. A ticked step folds its instructions away. */
export function ArrivalChecklist({ esim }: { esim: EsimResponse }) {
  const { t } = useTranslation();
  const [family, setFamily] = usePhoneFamily();
  const { isDone, toggleStep } = useArrivalChecklist(esim);
  const items = ITEMS.filter(({ step }) => step !== 'setApn' || esim.apn);
  return (
    <>
      <PhoneFamilyPicker family={family} onChange={setFamily} />
      {!esim.companion && <SimSettingsButton />}
      <ListGroup>
        {items.map(({ step, icon }) => (
          <View key={step}>
            <OptionRow
              type="checkbox"
              title={t(`install.stepTitles.${step}`)}
              icon={icon}
              tone={isDone(step) ? 'success' : 'neutral'}
              isSelected={isDone(step)}
              onPress={() => toggleStep(step)}
            />
            {!isDone(step) && (
              <View className="pb-4">
                <StepInstruction family={family} step={step} />
                {step === 'setApn' && esim.apn && (
                  <DetailRow name={t('install.details.apn')} value={esim.apn} />
                )}
              </View>
            )}
          </View>
        ))}
      </ListGroup>
      {items.every(({ step }) => isDone(step)) && (
        <Notice tone="success" message={t('install.arrival.allDone')} />
      )}
    </>
  );
}
