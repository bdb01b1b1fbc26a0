import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { NavyGradient } from '@/components/ui/navy-gradient';
import { RichText } from '@/components/ui/rich-text';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/lib/navigation';

import { ArticleList } from './article-list';
import { listArticles, type Article } from './articles';
import { SupportSection, ToolList } from './help-rows';

export function ArticleScreen({ navigation, route }: ScreenProps<'HelpArticle'>) {
  const { t } = useTranslation();
  const articles = listArticles(t);
  const article = articles.find(({ id }) => id === route.params.articleId);
  return (
    <Screen header={<ScreenHeader title={t('help.articleHeader')} />}>
      {article ? (
        <>
          <ArticleContent article={article} />
          {article.tool && <ToolList tools={[article.tool]} />}
          <ArticleList
            label={t('help.related')}
            articles={articles.filter(
              ({ id, topic }) => topic === article.topic && id !== article.id,
            )}
          />
          <SupportSection />
        </>
      ) : (
        <EmptyState icon="book" title={t('help.missing.title')} message={t('help.missing.message')}>
          <Button label={t('help.missing.action')} onPress={() => navigation.replace('Help')} />
        </EmptyState>
      )}
    </Screen>
  );
}

function ArticleContent({ article }: { article: Article }) {
  return (
    <>
      <View className="overflow-hidden rounded-2xl">
        <NavyGradient />
        <View className="gap-1.5 p-5">
          <View className="mb-2 h-11 w-11 items-center justify-center rounded-xl bg-white/15">
            <Icon name={article.icon} size={22} color="gold" />
          </View>
          <Text role="heading" variant="heading" color="white">
            {article.title}
          </Text>
          <Text color="mist">{article.summary}</Text>
        </View>
      </View>
      <ListGroup>
        {Object.entries(article.sections).map(([name, { heading, text }]) => (
          <View key={name} className="gap-1 py-4">
            <Text role="heading" variant="subheading">
              {heading}
            </Text>
            <RichText>{text}</RichText>
          </View>
        ))}
      </ListGroup>
    </>
  );
}
