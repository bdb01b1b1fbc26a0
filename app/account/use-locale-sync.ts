import { useEffect, useRef } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { useLanguage } from '@/hooks/use-language';
import { useAppDispatch } from '@/hooks/use-store';
import { api, useUpdateMeMutation } from '@/lib/api';
import type { Language } from '@/lib/languages';

/** Keeps the text that the server writes in the app's language. */
export function useLocaleSync(): void {
  const language = useLanguage();
  useSavedLocale(language);
  useNotificationRefetch(language);
}

/** Saves `language` on the user, whose pushes and receipts are written in it. */
function useSavedLocale(language: Language): void {
  const isOnline = useIsOnline();
  const savedLocale = api.endpoints.getMe.useQueryState().data?.locale;
  const [updateMe] = useUpdateMeMutation();
  // Each choice is sent once, or two phones in different languages would overwrite it forever.
  const sentLanguageRef = useRef<Language>(undefined);

  useEffect(() => {
    const isOutdated = savedLocale !== undefined && savedLocale !== language;
    if (!isOnline || !isOutdated || sentLanguageRef.current === language) {
      return;
    }
    sentLanguageRef.current = language;
    void updateMe({ userUpdate: { locale: language } }).then(({ error }) => {
      if (error) {
        sentLanguageRef.current = undefined;
      }
    });
  }, [isOnline, language, savedLocale, updateMe]);
}

/** The server renders the notification list in the language of the request. */
function useNotificationRefetch(language: Language): void {
  const dispatch = useAppDispatch();
  const fetchedLanguageRef = useRef(language);

  useEffect(() => {
    if (fetchedLanguageRef.current !== language) {
      fetchedLanguageRef.current = language;
      dispatch(api.util.invalidateTags(['notifications']));
    }
  }, [dispatch, language]);
}
