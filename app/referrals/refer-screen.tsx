import { Screen } from '@/components/ui/screen';

export function ReferScreen() {
  return <Screen>{null}</Screen>;
}
