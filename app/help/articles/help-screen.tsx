import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Hero } from '@/components/ui/hero';
import { BackButton } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/lib/navigation';
import { normalizeSearchText } from '@/lib/text-input';

import { ArticleList } from './article-list';
import { buildArticleIndex, searchArticles } from './article-search';
import { listArticles, TOPICS, type Article } from './articles';
import { SupportSection, ToolList } from './help-rows';

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const articles = useMemo(() => listArticles(t), [t]);
  const index = useMemo(() => buildArticleIndex(articles), [articles]);
  const isSearching = normalizeSearchText(query) !== '';
  return (
    <View className="flex-1 bg-background">
      <Hero>
        <View className="flex-row items-center gap-3">
          <BackButton variant="translucent" />
          <Text role="heading" variant="heading" color="white" className="flex-1">
            {t('help.title')}
          </Text>
        </View>
        <SearchField label={t('help.search')} value={query} onChangeText={setQuery} />
      </Hero>
      <KeyboardAwareScrollView
        // A new search starts at the top of its results.
        key={isSearching ? 'results' : 'topics'}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      >
        <View className="grow gap-3 px-4 pb-4">
          {isSearching ? (
            <SearchResults
              articles={searchArticles(index, query)}
              onContactSupport={() => navigation.navigate('ContactSupport')}
            />
          ) : (
            <Topics articles={articles} />
          )}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

function Topics({ articles }: { articles: Article[] }) {
  const { t } = useTranslation();
  return (
    <>
      <ToolList tools={['Troubleshooter', 'Compatibility']} />
      {TOPICS.map((topic) => (
        <ArticleList
          key={topic}
          label={t(`help.topics.${topic}`)}
          articles={articles.filter((article) => article.topic === topic)}
        />
      ))}
      <SupportSection />
    </>
  );
}

interface SearchResultsProps {
  articles: Article[];
  onContactSupport: () => void;
}

function SearchResults({ articles, onContactSupport }: SearchResultsProps) {
  const { t } = useTranslation();
  if (articles.length === 0) {
    return (
      <EmptyState
        icon="search"
        size={112}
        title={t('help.noResults.title')}
        message={t('help.noResults.message')}
      >
        <Button icon="chatbubbles" label={t('help.contact.title')} onPress={onContactSupport} />
      </EmptyState>
    );
  }
  return (
    <>
      <ArticleList
        label={t('help.results', { count: articles.length })}
        articles={articles}
        hasSummaries
      />
      <SupportSection />
    </>
  );
}
