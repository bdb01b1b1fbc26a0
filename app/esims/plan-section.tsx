import { ListGroup } from '@/components/ui/list-group';
import { SectionLabel } from '@/components/ui/section-label';
import type { PlanInstanceResponse } from '@/lib/api';

import { PlanRow } from './plan-row';

interface PlanSectionProps {
  title: string;
  plans: PlanInstanceResponse[];
  onPress?: () => void;
}

/** A titled list of plans. Renders nothing without any. */
export function PlanSection({ title, plans, onPress }: PlanSectionProps) {
  if (plans.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListGroup>
        {plans.map((plan) => (
          <PlanRow key={plan.id} plan={plan} onPress={onPress} />
        ))}
      </ListGroup>
    </>
  );
}
