import { normalizeSearchText } from '@/lib/text-input';

import type { Article } from './articles';

const WEIGHTS = { title: 4, keywords: 3, summary: 2, body: 1 };
const MIN_SHARE_OF_BEST_SCORE = 0.25;

interface IndexEntry {
  article: Article;
  /** From the highest weight to the lowest. */
  fields: { text: string; weight: number }[];
}

/** Normalises the text once, so that a keystroke only compares strings. */
export function buildArticleIndex(articles: Article[]): IndexEntry[] {
  return articles.map((article) => {
    const body = Object.values(article.sections).flatMap(({ heading, text }) => [heading, text]);
    const fields = [
      { text: article.title, weight: WEIGHTS.title },
      { text: article.keywords, weight: WEIGHTS.keywords },
      { text: article.summary, weight: WEIGHTS.summary },
      { text: body.join(' '), weight: WEIGHTS.body },
    ];
    return {
      article,
      fields: fields.map(({ text, weight }) => ({ text: normalizeSearchText(text), weight })),
    };
  });
}

/**
 * Returns the best matches first. People type whole questions, so a rare word counts for more than
 * a common one, and an unknown word is ignored. A word also matches inside a longer one, as German
 * compounds and Arabic prefixes need.
 */
export function searchArticles(index: IndexEntry[], query: string): Article[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  const scores = new Map<Article, number>();
  for (const word of words) {
    const matches = index.flatMap(({ article, fields }) => {
      const field = fields.find(({ text }) => text.includes(word));
      return field ? [{ article, weight: field.weight }] : [];
    });
    for (const { article, weight } of matches) {
      scores.set(article, (scores.get(article) ?? 0) + weight / matches.length);
    }
  }
  const minScore = Math.max(...scores.values()) * MIN_SHARE_OF_BEST_SCORE;
  return [...scores]
    .filter(([, score]) => score >= minScore)
    .sort(([, firstScore], [, secondScore]) => secondScore - firstScore)
    .map(([article]) => article);
}
