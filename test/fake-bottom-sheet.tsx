import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode, type Ref } from 'react';

import { Button } from '@/components/ui/button';

interface FakeBottomSheetProps {
  ref: Ref<{ close(): void; forceClose(): void }>;
  onChange: (index: number) => void;
  onClose: () => void;
  children: ReactNode;
}

/** Stands in for the animated view inside `BottomSheetModal`. Each animation takes one frame. */
export function FakeBottomSheet({ ref, onChange, onClose, children }: FakeBottomSheetProps) {
  function closeSheet(): void {
    requestAnimationFrame(() => {
      onChange(-1);
      onClose();
    });
  }

  const reportOpened = useEffectEvent(() => onChange(0));
  useEffect(() => reportOpened(), []);
  useImperativeHandle(ref, () => ({ close: closeSheet, forceClose: closeSheet }));

  return (
    <>
      <Button label="Swipe down" onPress={closeSheet} />
      {children}
    </>
  );
}
