import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';

import { CardHeading } from './card-heading';
import { PhoneIllustration, type PhoneIllustrationProps } from './phone-illustration';

interface IllustratedCardProps extends PhoneIllustrationProps {
  title: string;
  message: string;
  /** The actions. */
  children?: ReactNode;
}

/** The card that leads an install screen: the phone's state as a picture and in words. */
export function IllustratedCard({ title, message, children, ...picture }: IllustratedCardProps) {
  return (
    <Card className="overflow-hidden p-0">
      <PhoneIllustration {...picture} />
      <View className="gap-3 p-4">
        <CardHeading title={title} message={message} />
        {children && <View className="gap-2">{children}</View>}
      </View>
    </Card>
  );
}
