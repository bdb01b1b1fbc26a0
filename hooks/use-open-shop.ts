import { useNavigation } from '@react-navigation/native';

import { api } from '@/lib/api';

import { useAppStore } from './use-store';

const selectEsimList = api.endpoints.listEsims.select();

/** Returns the function that opens the Shop tab, to buy a plan for the eSIM `esimId`. */
export function useOpenShop(esimId?: string): () => void {
  const navigation = useNavigation();
  const store = useAppStore();
  return () => {
    const esim = selectEsimList(store.getState()).data?.items.find(({ id }) => id === esimId);
    // A plan reaches a companion's eSIM by being assigned to the companion.
    const params = esim?.companion ? { assigneeId: esim.companion.id } : { esimId };
    navigation.navigate('Tabs', { screen: 'Shop', params }, { pop: true });
  };
}
