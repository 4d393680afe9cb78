import {
  findTranslationProblems,
  flattenTexts,
  type Texts,
} from '../scripts/translations/findProblems';

function findProblems(english: Texts, filipino: Texts, sourceCode: string) {
  return findTranslationProblems(
    [flattenTexts(english, 'shop')],
    [flattenTexts(filipino, 'shop')],
    sourceCode
  );
}

test('accepts keys used as a literal, a template or a plural', () => {
  const texts = { title: 'a', kinds: { online: 'b' }, deals_other: 'c' };
  const sourceCode =
    "t('shop.title'); t(`shop.kinds.${kind}`); t('shop.deals')";

  expect(findProblems(texts, texts, sourceCode)).toEqual([]);
});

test('reports an unused key', () => {
  expect(findProblems({ title: 'a' }, { title: 'b' }, '')).toEqual([
    'shop.title is never used',
  ]);
});

test('reports a missing translation', () => {
  expect(findProblems({ title: 'a' }, {}, "'shop.title'")).toEqual([
    'shop.title has no Filipino text',
  ]);
});

test('reports a dropped placeholder', () => {
  expect(
    findProblems({ title: 'Hi {{name}}' }, { title: 'Hi' }, "'shop.title'")
  ).toEqual(['shop.title has different placeholders in the two languages']);
});
