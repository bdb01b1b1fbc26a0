import i18next from 'i18next';

import { initializeI18n } from '@/lib/i18n';

import { buildArticleIndex, searchArticles } from './article-search';
import { listArticles } from './articles';

initializeI18n();
const index = buildArticleIndex(listArticles(i18next.t));

test.each([
  ['refund', 'refunds'],
  ['  RÉFUND? ', 'refunds'],
  ['money back', 'refunds'],
  ['how do I get a refund', 'refunds'],
  ['tether', 'hotspot'],
  ['top-up', 'usage'],
  ['can I use WhatsApp?', 'ownNumber'],
  ['when does my plan expire', 'validity'],
  ['no internet', 'noConnection'],
  ['I lost my phone', 'newPhone'],
  ['delete account', 'account'],
  ['٨٠%', 'usage'],
  ['hotspot xylophone', 'hotspot'],
])('ranks first for "%s" the article %s', (query, expectedId) => {
  expect(searchArticles(index, query)[0]?.id).toBe(expectedId);
});

test.each(['xylophone', '[a-z]+', ''])('finds nothing for "%s"', (query) => {
  expect(searchArticles(index, query)).toEqual([]);
});
