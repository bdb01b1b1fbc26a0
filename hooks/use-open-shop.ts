import { useNavigation } from '@react-navigation/native';

/** Returns the function that opens the Shop tab, to buy a plan for the eSIM `esimId`. */
export function useOpenShop(esimId?: string): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Tabs', { screen: 'Shop', params: { esimId } }, { pop: true });
}
