import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from '@/lib/class-names';

import { IconButton } from './icon-button';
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
export function Sheet({ isOpen, onClose, title, isFullHeight = false, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const modal = modalRef.current;
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
      modal?.dismiss();
    };
  }, [isOpen]);

  const maxHeight = height - insets.top - TOP_GAP;
  const content = (
    <View
      role="dialog"
      aria-modal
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
      onDismiss={onClose}
      // The default makes the whole sheet one element for VoiceOver.
      accessible={false}
      accessibilityRole="none"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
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
