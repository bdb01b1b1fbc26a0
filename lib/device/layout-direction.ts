import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export interface LayoutDirectionService {
  setRightToLeft(isRightToLeft: boolean): Promise<void>;
}

export const phoneLayoutDirection: LayoutDirectionService = {
  /** React Native reads the direction at launch, so a change reloads the app. */
  async setRightToLeft(isRightToLeft) {
    if (I18nManager.isRTL === isRightToLeft) {
      return;
    }
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    await reloadAppAsync('The layout direction changed.');
  },
};
