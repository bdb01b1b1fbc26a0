import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { PENDING_DIRECTION_KEY } from '@/lib/persistence/storage-keys';

export interface LayoutDirectionService {
  setRightToLeft(isRightToLeft: boolean): Promise<void>;
}

export const phoneLayoutDirection: LayoutDirectionService = {
  /**
   * React Native reads the direction at launch, so a change reloads the app. It reloads once per
   * change: expo-localization's `supportsRTL` and `forcesRTL` options reset the direction at every
   * launch, and would otherwise cause a reload loop.
   */
  async setRightToLeft(isRightToLeft) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    if (I18nManager.isRTL === isRightToLeft) {
      await AsyncStorage.removeItem(PENDING_DIRECTION_KEY);
      return;
    }
    const direction = isRightToLeft ? 'rtl' : 'ltr';
    if ((await AsyncStorage.getItem(PENDING_DIRECTION_KEY)) !== direction) {
      await AsyncStorage.setItem(PENDING_DIRECTION_KEY, direction);
      await reloadAppAsync('The layout direction changed.');
    }
  },
};
