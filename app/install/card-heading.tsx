import { View } from 'react-native';

import { RichText } from '@/components/ui/rich-text';
import { Text } from '@/components/ui/text';

/** A centred title and its explanation, under a picture. */
export function CardHeading({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-1">
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <RichText variant="caption" color="muted" className="text-center">
        {message}
      </RichText>
    </View>
  );
}
