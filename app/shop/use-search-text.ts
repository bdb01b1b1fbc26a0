import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

/** The Shop's search text. Android's back button clears it before it leaves the screen. */
export function useSearchText(): [string, (text: string) => void] {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  useFocusEffect(
    useCallback(() => {
      if (!isSearching) {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSearchText('');
        return true;
      });
      return () => subscription.remove();
    }, [isSearching]),
  );
  return [searchText, setSearchText];
}
