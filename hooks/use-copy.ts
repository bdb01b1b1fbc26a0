import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { playSuccessHaptic } from '@/lib/haptics';

const FEEDBACK_DURATION_MS = 2500;

/** Copies `text` on demand. `isCopied` is true for a moment afterwards. */
export function useCopy(text: string): { copyText: () => Promise<void>; isCopied: boolean } {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) {
      return;
    }
    const timer = setTimeout(() => setIsCopied(false), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(t('common.copied'));
    setIsCopied(true);
  }

  return { copyText, isCopied };
}
