import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import type { RootParamList } from '@/lib/navigation';

import type { Article } from './articles';

interface ArticleListProps {
  label: string;
  articles: Article[];
  hasSummaries?: boolean;
}

export function ArticleList({ label, articles, hasSummaries = false }: ArticleListProps) {
  const navigation = useNavigation<NativeStackNavigationProp<RootParamList>>();
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ListGroup>
        {articles.map(({ id, icon, title, summary }) => (
          <ListRow
            key={id}
            icon={icon}
            title={title}
            subtitle={hasSummaries ? summary : undefined}
            onPress={() => navigation.push('HelpArticle', { articleId: id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
