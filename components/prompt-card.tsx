import { View } from 'react-native';

import { Button, type ButtonProps } from './ui/button';
import { Card } from './ui/card';
import type { IconName } from './ui/icon';
import { IconTile } from './ui/icon-tile';
import { Text } from './ui/text';

type Answer = Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;

interface PromptCardProps {
  icon: IconName;
  title: string;
  message: string;
  accept: Answer;
  decline: Answer;
}

/** A question with two answers, which blocks nothing around it. */
export function PromptCard({ icon, title, message, accept, decline }: PromptCardProps) {
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon={icon} tone="accent" />
        <View className="flex-1">
          <Text weight="bold">{title}</Text>
          <Text variant="caption" color="muted">
            {message}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button {...accept} size="small" className="grow" />
        <Button {...decline} size="small" variant="secondary" className="grow" />
      </View>
    </Card>
  );
}
