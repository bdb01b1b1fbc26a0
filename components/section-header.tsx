import { View } from 'react-native';

import { Button } from './ui/button';
import { SectionLabel } from './ui/section-label';

interface SectionHeaderProps {
  title: string;
  link?: { label: string; onPress: () => void };
}

/** A section's label, with a link at its end. Both forms have the same height. */
export function SectionHeader({ title, link }: SectionHeaderProps) {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="shrink pb-2">
        <SectionLabel>{title}</SectionLabel>
      </View>
      {link && <Button variant="link" className="px-1" {...link} />}
    </View>
  );
}
