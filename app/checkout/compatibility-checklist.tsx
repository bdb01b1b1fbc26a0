import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useEsimSupport } from '@/hooks/use-esim-support';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useStoredValue } from '@/hooks/use-stored-value';
import { playSelectionHaptic } from '@/lib/haptics';

import { isPhoneUnlocked } from './stored-values';

const SUPPORT_ICONS = {
  yes: { name: 'checkmark-circle', color: 'success' },
  no: { name: 'alert-circle', color: 'warning' },
  unknown: { name: 'help-circle', color: 'muted' },
  companion: { name: 'information-circle', color: 'muted' },
} as const;

/** Warns and never blocks: detection is a hint, and the plan may be for another phone. */
export function CompatibilityChecklist({ isForCompanion }: { isForCompanion: boolean }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const navigation = useNavigation();
  const ownSupport = useEsimSupport();
  const [isUnlocked, setIsUnlocked] = useStoredValue(isPhoneUnlocked);
  const support = isForCompanion ? 'companion' : ownSupport;
  const openCompatibility = () => navigation.navigate('Compatibility');
  return (
    <ListGroup>
      <ListRow
        title={t(`checkout.compatibility.${support}`)}
        leading={<Icon size={23} {...SUPPORT_ICONS[support]} />}
        onPress={support === 'yes' ? undefined : openCompatibility}
      />
      {!isForCompanion && (
        <View className={hasLargeText ? 'pb-2' : 'flex-row items-center gap-3'}>
          <Touchable
            role="checkbox"
            label={t('checkout.compatibility.unlocked')}
            aria-checked={isUnlocked}
            onPress={() => {
              playSelectionHaptic();
              setIsUnlocked(!isUnlocked);
            }}
            className="min-h-14 shrink grow flex-row items-center gap-3 py-2"
          >
            <SelectionMark type="checkbox" isSelected={isUnlocked} />
            <Text weight="semibold" className="shrink">
              {t('checkout.compatibility.unlocked')}
            </Text>
          </Touchable>
          <Button
            variant="link"
            label={t('checkout.compatibility.howToCheck')}
            onPress={openCompatibility}
            className={hasLargeText ? 'self-start' : 'max-w-[40%]'}
          />
        </View>
      )}
    </ListGroup>
  );
}
