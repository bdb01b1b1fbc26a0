import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect } from 'react';

type ShopParamList = { Shop: { esimId?: string } | undefined };

/**
 * Returns the eSIM that the Shop was opened for. It lasts while the traveller compares
 * destinations, and is cleared when they pay or change tabs.
 */
export function useTargetEsimId(): string | undefined {
  const navigation = useNavigation<NavigationProp<ShopParamList, 'Shop'>>();
  const esimId = useRoute<RouteProp<ShopParamList, 'Shop'>>().params?.esimId;

  useEffect(() => {
    if (esimId === undefined) {
      return;
    }
    const clearEsimId = () => navigation.setParams({ esimId: undefined });
    const unsubscribeFromTabs = navigation.addListener('state', ({ data: { state } }) => {
      if (state.routes[state.index]?.name !== 'Shop') {
        clearEsimId();
      }
    });
    const unsubscribeFromStack = navigation.getParent()?.addListener('state', ({ data }) => {
      if (data.state.routes.some(({ name }) => name === 'PaymentResult')) {
        clearEsimId();
      }
    });
    return () => {
      unsubscribeFromTabs();
      unsubscribeFromStack?.();
    };
  }, [esimId, navigation]);

  return esimId;
}
