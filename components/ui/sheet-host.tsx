import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<(update: (count: number) => number) => void>(() => {});

/** Draws the open sheets above `children`, which TalkBack then skips. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // A view that is flattened only while no sheet is open would reattach every screen.
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** The outermost view of an open sheet. VoiceOver skips only the siblings of a modal view. */
export function SheetContainer({ children }: { children?: ReactNode }) {
  const setSheetCount = use(SetSheetCountContext);

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
