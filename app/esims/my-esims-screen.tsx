import { Screen } from '@/components/ui/screen';

export function MyEsimsScreen() {
  return <Screen>{null}</Screen>;
}
