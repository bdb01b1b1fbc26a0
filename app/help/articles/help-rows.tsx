import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';

import type { Tool } from './articles';

const TOOL_ICONS: Record<Tool, IconName> = {
  Compatibility: 'checkmark-circle',
  Troubleshooter: 'build',
};

export function ToolList({ tools }: { tools: Tool[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      {tools.map((tool) => (
        <ListRow
          key={tool}
          icon={TOOL_ICONS[tool]}
          tone="accent"
          title={t(`help.tools.${tool}.title`)}
          subtitle={t(`help.tools.${tool}.hint`)}
          onPress={() => navigation.navigate(tool)}
        />
      ))}
    </ListGroup>
  );
}

export function SupportSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionLabel>{t('help.stillStuck')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="chatbubbles"
          tone="success"
          title={t('help.contact.title')}
          subtitle={t('help.contact.message')}
          onPress={() => navigation.navigate('ContactSupport')}
        />
      </ListGroup>
    </>
  );
}
