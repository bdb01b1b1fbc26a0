import { getInstallReferrerAsync } from 'expo-application';
import { Linking, Platform } from 'react-native';

export interface LinkService {
  /** Resolves to the link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each link that arrives while the app runs. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
  /** Opens `url` in the app that handles it, and rejects when there is none. */
  openUrl(url: string): Promise<void>;
  /** Resolves to the `referrer` parameter of the Google Play link that installed the app. */
  getInstallReferrer(): Promise<string | null>;
}

export const phoneLinks: LinkService = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  getInstallReferrer: async () => (Platform.OS === 'android' ? getInstallReferrerAsync() : null),
};
