import { Screen } from '@/components/ui/screen';

export function AccountScreen() {
  return <Screen>{null}</Screen>;
}
