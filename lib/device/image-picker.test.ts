import { launchImageLibraryAsync } from 'expo-image-picker';

import { phoneImagePicker } from './image-picker';

const URI = 'file:///cache/picture.png';
const IMAGE = { uri: URI, mimeType: 'image/png', byteCount: 2048 };
const mockFileSizes = new Map<string, number>();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    name: uri.split('/').at(-1),
    exists: mockFileSizes.has(uri),
    size: mockFileSizes.get(uri),
    delete: () => mockFileSizes.delete(uri),
  })),
}));

beforeEach(() => void mockFileSizes.set(URI, 2048));

test('reports the size of the copy, not of the original', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: URI, mimeType: 'image/png', fileSize: 12_000_000, width: 390, height: 844 }],
  });

  expect(await phoneImagePicker.pickImage()).toEqual(IMAGE);
});

test('resolves to null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneImagePicker.pickImage()).toBeNull();
});

test("describes the file as React Native's FormData needs it", () => {
  expect(phoneImagePicker.getFormPart(IMAGE)).toEqual({
    uri: URI,
    name: 'picture.png',
    type: 'image/png',
  });
});

test('has no form part for a deleted copy', () => {
  phoneImagePicker.deleteImage(IMAGE);

  expect(phoneImagePicker.getFormPart(IMAGE)).toBeNull();
});
