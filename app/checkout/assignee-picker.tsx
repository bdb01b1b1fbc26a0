import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TravellerChips, type AssigneeId } from '@/components/traveller-chips';
import { Button } from '@/components/ui/button';
import { SectionLabel } from '@/components/ui/section-label';
import type { Plan } from '@/lib/api';

interface AssigneePickerProps {
  plan: Plan;
  esimId: string | undefined;
  assigneeId: AssigneeId;
  onChange: (assigneeId: AssigneeId) => void;
}

export function AssigneePicker({ plan, esimId, assigneeId, onChange }: AssigneePickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFromChecklist = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'PlanChecklist'),
  );

  function openChecklist(): void {
    const params = { destinationIds: plan.destinationId, planIds: plan.id, esimId, assigneeId };
    navigation.navigate('PlanChecklist', params);
  }

  return (
    <View className="-mt-2">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 pe-1">
        <View className="shrink pb-2">
          <SectionLabel>{t('companions.picker.label')}</SectionLabel>
        </View>
        {!isFromChecklist && (
          <Button variant="link" label={t('checkout.review.groupLink')} onPress={openChecklist} />
        )}
      </View>
      <TravellerChips role="radio" selectedIds={[assigneeId]} onPress={onChange} />
    </View>
  );
}
