import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

export interface ShareSheet {
  shareText(message: string): Promise<void>;
  /** Shares a temporary file, which is deleted afterwards: the image may hold an activation code. */
  sharePng(fileName: string, base64Data: string): Promise<void>;
}

// Android reports the share as finished before the receiving app has read the file.
const ANDROID_READ_TIMEOUT_MS = 60_000;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/** Also runs at launch, because the app may have been killed during a share. */
export function deleteSharedFiles(): void {
  const directory = getSharedDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

export const phoneShareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({ message });
  },
  async sharePng(fileName, base64Data) {
    clearTimeout(deletionTimer);
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    try {
      file.write(base64Data, { encoding: 'base64' });
      await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
    } finally {
      if (Platform.OS === 'android') {
        deletionTimer = setTimeout(deleteSharedFiles, ANDROID_READ_TIMEOUT_MS);
      } else {
        deleteSharedFiles();
      }
    }
  },
};
