import { formatQuantity, normalizeUnit } from '.';

describe('formatQuantity', () => {
  it.each([
    [2.5, 'cup', '2½ cups'],
    [0.33, 'cups', '⅓ cup'],
    [0.99, 'cup', '1 cup'],
    [1.02, 'cup', '1 cup'],
    [1.97, 'lb', '2 lb'],
    [0.001, 'tsp', '⅛ tsp'],
    [333.3, 'g', '333 g'],
    [2, 'loaf', '2 loaves'],
    [5, '', '5'],
    [0, 'tsp', ''],
  ])('writes %d %s as "%s"', (qty, unit, expectedText) => {
    expect(formatQuantity({ qty, unit })).toBe(expectedText);
  });
});

describe('normalizeUnit', () => {
  it.each([
    [' Tablespoons. ', 'tbsp'],
    ['T', 'tbsp'],
    ['t', 'tsp'],
    ['LBS', 'lb'],
    ['fl. oz.', 'fl oz'],
    ['Bunches', 'bunch'],
    ['Knob', 'knob'],
  ])('reads "%s" as "%s"', (text, expectedUnit) => {
    expect(normalizeUnit(text)).toBe(expectedUnit);
  });
});
