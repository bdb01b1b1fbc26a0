import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '@/components/section-header';
import { TravellerChips, type AssigneeId } from '@/components/traveller-chips';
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

  const groupLink = { label: t('checkout.review.groupLink'), onPress: openChecklist };
  return (
    <View className="-mt-2">
      <SectionHeader
        title={t('companions.picker.label')}
        link={isFromChecklist ? undefined : groupLink}
      />
      <TravellerChips role="radio" selectedIds={[assigneeId]} onPress={onChange} />
    </View>
  );
}
