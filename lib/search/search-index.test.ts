import { buildSearchIndex, searchIndex } from './search-index';

function searchNames(names: string[], query: string): string[] {
  const index = buildSearchIndex(names, (name) => ({ name, aliases: [], codes: [], places: [] }));
  return searchIndex(index, query);
}

test('ranks the whole name, then its start, then the start of a word, then any part', () => {
  const names = ['Newguinea', 'Papua New Guinea', 'Guinea-Bissau', 'Guinea'];

  expect(searchNames(names, 'guinea')).toEqual([
    'Guinea',
    'Guinea-Bissau',
    'Papua New Guinea',
    'Newguinea',
  ]);
});

test('returns every item in index order for an empty query', () => {
  expect(searchNames(['Peru', 'Chile'], '  ')).toEqual(['Peru', 'Chile']);
});

test.each([
  ['a missing letter', 'Moroco'],
  ['an extra letter', 'Morrocco'],
  ['a wrong letter', 'Marocco'],
  ['swapped letters', 'Mroocco'],
])('tolerates %s', (_typo, query) => {
  expect(searchNames(['Monaco', 'Morocco'], query)).toEqual(['Morocco']);
});

test('ignores similar names when one matches as typed', () => {
  expect(searchNames(['Iran', 'Iraq'], 'iraq')).toEqual(['Iraq']);
});
