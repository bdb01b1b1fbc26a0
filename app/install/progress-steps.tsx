import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/class-names';

const STAGES = ['paid', 'install', 'arrival'] as const;

export function ProgressSteps({ stage }: { stage: (typeof STAGES)[number] }) {
  const { t } = useTranslation();
  const currentIndex = STAGES.indexOf(stage);
  const position = t('install.progress', { step: currentIndex + 1, total: STAGES.length });
  return (
    <View
      accessible
      role="group"
      aria-label={`${position}: ${t(`install.stages.${stage}`)}`}
      className="flex-row gap-1.5"
    >
      {STAGES.map((name, index) => (
        <View key={name} className="flex-1 gap-1">
          <View
            className={mergeClassNames(
              'h-1 rounded-full',
              index <= currentIndex ? 'bg-primary' : 'bg-border',
            )}
          />
          <Text
            variant="label"
            weight={name === stage ? 'bold' : 'medium'}
            color={name === stage ? 'foreground' : 'muted'}
            maxFontSizeMultiplier={1.4}
          >
            {t(`install.stages.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
