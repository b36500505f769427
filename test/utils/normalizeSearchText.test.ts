import { normalizeSearchText } from '../../src/utils/normalizeSearchText';

describe('normalizeSearchText', () => {
  it.each([
    ['Météo', 'meteo'],
    ['Łódź', 'lodz'],
    ['İSTANBUL', 'istanbul'],
    ['ЁЛКА', 'елка'],
    ['Οδός', 'ΟΔΟΣ'],
  ])('gives %s the same form as %s', (text, equivalentText) => {
    expect(normalizeSearchText(text)).toBe(normalizeSearchText(equivalentText));
  });

  it('keeps an upper-case Greek prefix that ends in sigma a prefix', () => {
    expect(normalizeSearchText('Μουσική')).toContain(normalizeSearchText('ΜΟΥΣ'));
  });
});
