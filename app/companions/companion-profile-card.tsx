import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompanionAvatar } from '@/components/companion-avatar';
import { CompanionFormSheet } from '@/components/companion-form-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { NavyGradient } from '@/components/ui/navy-gradient';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { CompanionResponse } from '@/lib/api';
import { formatPhoneNumber } from '@/lib/phone-number';

export function CompanionProfileCard({ companion }: { companion: CompanionResponse }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View className="flex-row items-center gap-3 overflow-hidden rounded-2xl px-4 py-5">
      <NavyGradient />
      {!hasLargeText && <CompanionAvatar name={companion.name} size={48} />}
      <View className="flex-1">
        <Text
          role="heading"
          variant="heading"
          color="white"
          maxFontSizeMultiplier={1.4}
          style={{ fontSize: 18, lineHeight: 24 }}
        >
          {companion.name}
        </Text>
        <Text variant="caption" color="mist" maxFontSizeMultiplier={1.4}>
          {formatPhoneNumber(companion.phone)}
        </Text>
      </View>
      <IconButton
        icon="create-outline"
        variant="translucent"
        label={t('companions.form.editTitle')}
        onPress={() => setIsEditing(true)}
      />
      <CompanionFormSheet
        companion={companion}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </View>
  );
}
