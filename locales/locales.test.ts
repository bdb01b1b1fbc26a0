import { resources } from '.';

interface TextTree {
  [key: string]: string | TextTree;
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// These forms may say the count in words, as Arabic does for one and two.
const EXACT_COUNT_SUFFIX = /_(zero|one|two)$/;

function flattenTexts(tree: TextTree, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

const englishTexts = new Map(flattenTexts(resources.en.translation));

function getEnglishText(key: string): string {
  return englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
}

function listExpectedKeys(language: string): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...englishTexts.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : key,
  );
  return [...new Set(keys)];
}

function listPlaceholders(key: string, text: string): string[] {
  const placeholders = new Set(text.match(/{{.*?}}/g));
  if (EXACT_COUNT_SUFFIX.test(key)) {
    placeholders.delete('{{count}}');
  }
  return [...placeholders].sort();
}

function countBoldMarkers(text: string): number {
  return text.split('**').length - 1;
}

describe.each(Object.entries(resources))('%s', (language, { translation }) => {
  const texts = flattenTexts(translation);
  const keys = texts.map(([key]) => key);
  const expectedKeys = listExpectedKeys(language);

  it("has every English key, in the language's plural forms", () => {
    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  it('has no key that English lacks', () => {
    expect(keys.filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  it('has no empty text', () => {
    expect(texts.filter(([, text]) => text === '')).toEqual([]);
  });

  it('keeps the English placeholders', () => {
    const mismatches = texts.filter(
      ([key, text]) =>
        listPlaceholders(key, text).join() !== listPlaceholders(key, getEnglishText(key)).join(),
    );

    expect(mismatches).toEqual([]);
  });

  it('keeps the English number of bold parts', () => {
    const mismatches = texts.filter(
      ([key, text]) => countBoldMarkers(text) !== countBoldMarkers(getEnglishText(key)),
    );

    expect(mismatches).toEqual([]);
  });
});
