import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { RichText } from '@/components/ui/rich-text';
import { Touchable } from '@/components/ui/touchable';

const INSTALL_ERRORS = ['codeUsed', 'cannotActivate', 'cannotAdd', 'stuck'] as const;

type InstallError = (typeof INSTALL_ERRORS)[number];

/** The messages that phones show during an install, each opening to its cause and fix. */
export function InstallErrorList({ esimId }: { esimId: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [expandedError, setExpandedError] = useState<InstallError>();
  return (
    <ListGroup>
      {INSTALL_ERRORS.map((error) => {
        const isExpanded = error === expandedError;
        const message = t(`install.errors.${error}.message`);
        return (
          <View key={error}>
            <Touchable
              label={message}
              aria-expanded={isExpanded}
              onPress={() => setExpandedError(isExpanded ? undefined : error)}
            >
              <ListRow
                icon="alert-circle"
                tone={isExpanded ? 'warning' : 'neutral'}
                title={message}
                trailing={
                  <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
                }
              />
            </Touchable>
            {isExpanded && (
              <View className="gap-3 pb-4">
                <RichText>{t(`install.errors.${error}.fix`)}</RichText>
                {error === 'codeUsed' && esimId && (
                  <Button
                    variant="secondary"
                    size="small"
                    label={t('install.reinstallHelp')}
                    onPress={() => navigation.navigate('Reinstall', { esimId })}
                  />
                )}
                {error === 'cannotAdd' && (
                  <Button
                    variant="secondary"
                    size="small"
                    label={t('install.errors.cannotAdd.action')}
                    onPress={() => navigation.navigate('Compatibility')}
                  />
                )}
              </View>
            )}
          </View>
        );
      })}
    </ListGroup>
  );
}
