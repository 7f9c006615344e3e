import { createSearchIndex, findFuzzyMatches, findSubstringMatches } from './searchIndex';

const NAMES = [
  'Acme StackServer R640',
  'Acme StackServer R740',
  'Acme StackServer R740xd',
  'Borealis Fabric 9300-24T',
  'Borealis Fabric 9300-48P',
  'ミナト電機 ストレージサーバー MX2',
];

function createNameIndex(names = NAMES) {
  return createSearchIndex(names, name => name);
}

describe('findSubstringMatches', () => {
  test.each(['', '  ', '\u3000'])('returns every record for the blank query %j', query => {
    expect(findSubstringMatches(createNameIndex(['b', 'a']), query)).toEqual(['b', 'a']);
  });

  test('keeps the order of the records', () => {
    const index = createNameIndex(['Zeta R740xd', 'R740']);

    expect(findSubstringMatches(index, 'r740')).toEqual(['Zeta R740xd', 'R740']);
  });

  test.each([
    ['part of a word', '740xd', ['Acme StackServer R740xd']],
    ['tokens in any order', 'r640 ACME', ['Acme StackServer R640']],
    ['full-width characters', 'ｒ６４０', ['Acme StackServer R640']],
    ['an omitted separator', '930048', ['Borealis Fabric 9300-48P']],
    ['an added separator', 'r-640', ['Acme StackServer R640']],
    ['a separator between tokens', 'acme - r640', ['Acme StackServer R640']],
    ['the minus key of a Japanese IME', '９３００ー４８', ['Borealis Fabric 9300-48P']],
    ['hiragana for katakana', 'みなと', ['ミナト電機 ストレージサーバー MX2']],
    ['half-width katakana', 'ｽﾄﾚｰｼﾞ', ['ミナト電機 ストレージサーバー MX2']],
  ])('matches %s', (_description, query, expected) => {
    expect(findSubstringMatches(createNameIndex(), query)).toEqual(expected);
  });

  test('requires every token', () => {
    expect(findSubstringMatches(createNameIndex(), 'borealis r740')).toEqual([]);
  });

  test.each(['19" shelf', "O'Neil", '100%', '🔥', '{{name}}', '.*', '棚'.repeat(80)])(
    'finds the name %s as typed',
    name => {
      expect(findSubstringMatches(createNameIndex([...NAMES, name]), name)).toEqual([name]);
    },
  );

  test('matches a straight quote with a typographic one', () => {
    expect(findSubstringMatches(createNameIndex(["O'Neil"]), 'o’neil')).toEqual(["O'Neil"]);
  });

  test('matches a query of only separators literally', () => {
    expect(findSubstringMatches(createNameIndex(['A/1', 'A-1', 'A1']), '/')).toEqual(['A/1']);
  });
});

describe('findFuzzyMatches', () => {
  test.each([
    ['a missing letter', 'borelis'],
    ['two swapped letters', 'fabirc'],
  ])('tolerates %s', (_description, query) => {
    expect(findFuzzyMatches(createNameIndex(), query)).toEqual([
      'Borealis Fabric 9300-24T',
      'Borealis Fabric 9300-48P',
    ]);
  });

  test('ranks the closest name first', () => {
    expect(findFuzzyMatches(createNameIndex(), 'r740xd stakserver')[0]).toBe(
      'Acme StackServer R740xd',
    );
  });

  test.each(['zzzz', 'acme zzzz', '', '--'])('returns nothing for %j', query => {
    expect(findFuzzyMatches(createNameIndex(), query)).toEqual([]);
  });

  test('returns at most 20 records', () => {
    const names = Array.from({ length: 30 }, (_, index) => `Borealis ${index}`);

    expect(findFuzzyMatches(createNameIndex(names), 'borelis')).toHaveLength(20);
  });
});
