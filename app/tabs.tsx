import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import { useAppStore } from '@/hooks/use-store';
import { api } from '@/lib/api';
import type { RootState } from '@/lib/store/create-store';

import { AccountScreen } from './account/account-screen';
import { MyEsimsScreen } from './esims/my-esims-screen';
import { ReferScreen } from './referrals/refer-screen';
import { ShopScreen } from './shop/shop-screen';
import { TabBar } from './tab-bar';

export type TabParamList = {
  /** `esimId` is the eSIM that the next purchase is added to, or `assigneeId` its companion. */
  Shop: { esimId?: string; assigneeId?: string } | undefined;
  MyEsims: undefined;
  Refer: undefined;
  Account: undefined;
};

const Tab = createBottomTabNavigator<TabParamList>();

/** A traveller starts on My eSIMs until their plans have expired or been refunded. */
function selectInitialTab(state: RootState): keyof TabParamList {
  const esims = api.endpoints.listEsims.select()(state).data?.items ?? [];
  return esims.some(({ status }) => status !== 'expired') ? 'MyEsims' : 'Shop';
}

export function Tabs() {
  const store = useAppStore();
  const [initialTab] = useState(() => selectInitialTab(store.getState()));
  return (
    <Tab.Navigator
      initialRouteName={initialTab}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Shop" component={ShopScreen} />
      <Tab.Screen name="MyEsims" component={MyEsimsScreen} />
      <Tab.Screen name="Refer" component={ReferScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
