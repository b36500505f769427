import { createLetterSections } from '../../../src/domain/apps/letterIndex';
import { createSearchIndex, findMatches } from '../../../src/domain/apps/searchIndex';
import { sortByLabel } from '../../../src/utils/sortByLabel';

describe('findMatches', () => {
  const index = createSearchIndex(
    ['Local News', 'Calendar', 'Météo', 'Łódź', 'C++ (beta)'],
    (label) => label,
  );

  it.each([
    ['meteo', ['Météo']],
    ['lodz', ['Łódź']],
    ['  MÉTÉO ', ['Météo']],
    ['local  news', ['Local News']],
    ['++ (', ['C++ (beta)']],
    ['clndr', []],
  ])('matches %j with %j', (query, expectedLabels) => {
    expect(findMatches(index, query)).toEqual(expectedLabels);
  });

  it('lists prefix matches first', () => {
    expect(findMatches(index, 'cal')).toEqual(['Calendar', 'Local News']);
  });
});

it.each([
  ['de', ['Ärzte', 'bank', 'Zoo']],
  ['sv', ['bank', 'Zoo', 'Ärzte']],
])('sortByLabel follows the %s alphabet', (locale, expectedLabels) => {
  const apps = ['Zoo', 'Ärzte', 'bank'].map((label) => ({ label }));

  expect(sortByLabel(apps, locale).map(({ label }) => label)).toEqual(expectedLabels);
});

it('createLetterSections files a label under its unaccented initial', () => {
  expect(createLetterSections(['2048', 'École', 'email', 'Яблоко'])).toEqual([
    { letter: '#', startIndex: 0 },
    { letter: 'E', startIndex: 1 },
    { letter: 'Я', startIndex: 3 },
  ]);
});
