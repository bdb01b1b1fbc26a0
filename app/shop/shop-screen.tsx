import { Screen } from '@/components/ui/screen';

export function ShopScreen() {
  return <Screen>{null}</Screen>;
}
