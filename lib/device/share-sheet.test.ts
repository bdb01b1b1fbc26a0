import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { deleteSharedFiles, phoneShareSheet } from './share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BASE64_DATA = 'UE5H';
const isSharedFilePresent = () => new File(Paths.cache, 'shared', 'code.png').exists;

test('shares text through the system', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await phoneShareSheet.shareText('Hello');

  expect(share).toHaveBeenCalledWith({ message: 'Hello' });
});

test('hands the decoded image to the share sheet', async () => {
  let sharedContent = '';
  jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
    sharedContent = new File(uri).textSync();
  });

  await phoneShareSheet.sharePng('code.png', BASE64_DATA);

  expect(sharedContent).toBe('PNG');
});

test('only Android keeps the image after the sheet closes, for the receiving app to read', async () => {
  await phoneShareSheet.sharePng('code.png', BASE64_DATA);

  expect(isSharedFilePresent()).toBe(Platform.OS === 'android');
});

test('the image is gone a minute after a failed share', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing failed.'));
  await expect(phoneShareSheet.sharePng('code.png', BASE64_DATA)).rejects.toThrow();

  jest.advanceTimersByTime(60_000);

  expect(isSharedFilePresent()).toBe(false);
});

test('deletes the image of a share that never finished', () => {
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => {}));
  void phoneShareSheet.sharePng('code.png', BASE64_DATA);

  deleteSharedFiles();

  expect(isSharedFilePresent()).toBe(false);
});
