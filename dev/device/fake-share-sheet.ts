import type { ShareSheet } from '@/lib/device/share-sheet';

export interface FakeShareSheet extends ShareSheet {
  sharedTexts: string[];
  sharedFileNames: string[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedTexts: string[] = [];
  const sharedFileNames: string[] = [];
  return {
    sharedTexts,
    sharedFileNames,
    shareText: async (message) => void sharedTexts.push(message),
    sharePng: async (fileName) => void sharedFileNames.push(fileName),
  };
}
