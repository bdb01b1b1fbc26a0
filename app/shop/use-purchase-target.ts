import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

/** The eSIM or the companion that a purchase started from. Review receives both. */
export interface PurchaseTarget {
  esimId?: string;
  assigneeId?: string;
}

type ShopParamList = { Shop: PurchaseTarget | undefined };

const NO_TARGET = { esimId: undefined, assigneeId: undefined };

/**
 * Returns what the Shop was opened for. It lasts while the traveller compares destinations, and
 * is cleared when they pay or change tabs.
 */
export function usePurchaseTarget(): PurchaseTarget {
  const navigation = useNavigation<NavigationProp<ShopParamList, 'Shop'>>();
  const { esimId, assigneeId } = useRoute<RouteProp<ShopParamList, 'Shop'>>().params ?? {};
  const hasTarget = esimId !== undefined || assigneeId !== undefined;

  useEffect(() => {
    if (!hasTarget) {
      return;
    }
    const unsubscribeFromTabs = navigation.addListener('state', ({ data: { state } }) => {
      if (state.routes[state.index]?.name !== 'Shop') {
        navigation.setParams(NO_TARGET);
      }
    });
    const unsubscribeFromStack = navigation.getParent()?.addListener('state', ({ data }) => {
      if (data.state.routes.some(({ name }) => name === 'PaymentResult')) {
        navigation.setParams(NO_TARGET);
      }
    });
    return () => {
      unsubscribeFromTabs();
      unsubscribeFromStack?.();
    };
  }, [hasTarget, navigation]);

  return useMemo(() => ({ esimId, assigneeId }), [esimId, assigneeId]);
}
