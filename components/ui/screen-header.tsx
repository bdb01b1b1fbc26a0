import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, type IconButtonProps } from './icon-button';
import { Text } from './text';

export function BackButton({ variant }: Pick<IconButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      variant={variant}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

interface ScreenHeaderProps {
  title: string;
  /** An `IconButton` at the end. */
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, action }: ScreenHeaderProps) {
  return (
    <View className="min-h-[52px] flex-row items-center gap-1 px-1.5">
      <BackButton />
      <Text
        role="heading"
        variant="subheading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        className="flex-1 text-center"
        style={{ fontSize: 17 }}
      >
        {title}
      </Text>
      <View className="w-11">{action}</View>
    </View>
  );
}
