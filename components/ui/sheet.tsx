import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from '@/lib/class-names';

import { IconButton } from './icon-button';
import { SheetContainer } from './sheet-host';
import { Text } from './text';

const TOP_GAP = 24;

export const IsInsideSheetContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Fills the screen, for content that has its own `BottomSheetFlatList`. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A bottom sheet as high as its content, which scrolls when it exceeds the screen. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  // Each opening gets a new modal. One that was swiped down and then told to `dismiss` stays in the
  // library's DISMISSING state, in which `present` shows nothing.
  return isOpen && <OpenSheet {...props} />;
}

function OpenSheet({ onClose, title, isFullHeight = false, children }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  useCloseOnNavigation(onClose);

  useEffect(() => {
    // The keyboard of a field on the screen would cover the sheet.
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  function handleDismiss(): void {
    // After an unmount the closing animation still ends here, and must not close the next opening.
    if (modalRef.current) {
      onClose();
    }
  }

  const maxHeight = height - insets.top - TOP_GAP;
  const content = (
    <View
      role="dialog"
      aria-modal
      onAccessibilityEscape={onClose}
      aria-label={title}
      className={mergeClassNames('gap-3 px-5', isFullHeight && 'flex-1')}
      style={{ paddingBottom: insets.bottom + (isFullHeight ? 0 : 16) }}
    >
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} className="-me-2.5" />
      </View>
      <IsInsideSheetContext value>{children}</IsInsideSheetContext>
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // The default makes the whole sheet one element for VoiceOver.
      accessible={false}
      accessibilityRole="none"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={SheetContainer}
      handleComponent={SheetHandle}
      enableDynamicSizing={!isFullHeight}
      maxDynamicContentSize={maxHeight}
      snapPoints={isFullHeight ? [maxHeight] : undefined}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
    >
      {isFullHeight ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">{content}</BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

/** Calls `onClose` for Android's back button, and when a link or a push opens another screen. */
function useCloseOnNavigation(onClose: () => void): void {
  // Undefined for a sheet that belongs to no screen.
  const navigation = use(NavigationContext);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => navigation?.addListener('blur', () => closeSheet()), [navigation]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function SheetBackground() {
  return <View className="pointer-events-none absolute inset-0 rounded-t-3xl bg-surface" />;
}

function SheetHandle() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-border" />;
}
