import { Appearance } from 'react-native';

export type AppearancePreference = 'system' | 'light' | 'dark';

export interface AppearanceService {
  /** Applies the preference to what the system draws: keyboard, share sheet and dialogs. */
  setPreference(preference: AppearancePreference): void;
}

export const phoneAppearance: AppearanceService = {
  setPreference: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};
