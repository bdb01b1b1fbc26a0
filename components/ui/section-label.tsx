import { Text } from './text';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="label" color="muted" className="px-1 pt-2 uppercase">
      {children}
    </Text>
  );
}
