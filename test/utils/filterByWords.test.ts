import { filterByWords } from '@/utils/filterByWords';

const TEXTS = ['Zoë Müller, Galway', 'Łukasz Søren, Cork', 'Иван Петров', 'Tom (Dublin)'];

it.each([
  ['a blank query', '  ', TEXTS],
  ['words in any order', 'galway zo', ['Zoë Müller, Galway']],
  ['an accent in the text', 'MULLER', ['Zoë Müller, Galway']],
  ['an accent in the query', 'tóm', ['Tom (Dublin)']],
  ['a combining accent in the query', 'zoe\u0308', ['Zoë Müller, Galway']],
  ['letters with a stroke', 'lukasz soren', ['Łukasz Søren, Cork']],
  ['another script', 'иван', ['Иван Петров']],
  ['pattern syntax as text', '(', ['Tom (Dublin)']],
  ['words from different values', 'cork galway', []],
])('filters by %s', (_description, query, expectedTexts) => {
  expect(filterByWords(TEXTS, query, (text) => text)).toEqual(expectedTexts);
});
