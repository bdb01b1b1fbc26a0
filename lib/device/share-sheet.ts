import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface ShareSheet {
  shareText(message: string): Promise<void>;
  sharePng(fileName: string, base64Data: string): Promise<void>;
}

export const phoneShareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
  async sharePng(fileName, base64Data) {
    const file = new File(Paths.cache, fileName);
    file.write(base64Data, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
