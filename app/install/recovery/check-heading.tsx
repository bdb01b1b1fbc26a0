import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export function CheckHeading({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-1 px-1 py-1">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}
