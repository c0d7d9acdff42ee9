import { parseIngredientLine } from './ingredient';

describe('parseIngredientLine', () => {
  it.each([
    ['2 1/2 cups broth', 2.5, 'cup', 'broth'],
    ['1¼ cups milk', 1.25, 'cup', 'milk'],
    ['1-1/2 tsp salt', 1.5, 'tsp', 'salt'],
    ['1,5 kg potatoes', 1.5, 'kg', 'potatoes'],
    ['1,000 g potatoes', 1000, 'g', 'potatoes'],
    ['  •  4 TBSP  butter, softened ', 4, 'tbsp', 'butter'],
    ['two large eggs', 2, '', 'eggs'],
    ['a dozen eggs', 12, '', 'eggs'],
    ['half a cup of cream', 0.5, 'cup', 'cream'],
    ['2-3 small cloves garlic (crushed)', 3, 'clove', 'garlic'],
    ['200g/7oz sugar', 200, 'g', 'sugar'],
    ['2 (15-ounce) cans pumpkin', 2, 'can', 'pumpkin'],
    ['2 x 400g tins tomatoes', 2, 'tin', 'tomatoes'],
    ['1 (12- to 14-pound) turkey', 14, 'lb', 'turkey'],
    ['One 5-pound chicken', 5, 'lb', 'chicken'],
    ['1 cup plus 2 tablespoons milk', 1.125, 'cup', 'milk'],
    ['2 lb boneless, skinless chicken thighs', 2, 'lb', 'boneless, skinless chicken thighs'],
    ['Salt to taste', 0, '', 'Salt'],
    ['2-inch piece of ginger', 0, '', '2 inch piece of ginger'],
  ])('reads %j', (line, qty, unit, name) => {
    expect(parseIngredientLine(line)).toMatchObject({ qty: expect.closeTo(qty), unit, name, isHeading: false });
  });

  it('keeps the source text', () => {
    expect(parseIngredientLine('1 onion, diced').text).toBe('1 onion, diced');
  });

  it.each(['For the crust', 'Topping:'])('marks %j as a heading', (line) => {
    expect(parseIngredientLine(line).isHeading).toBe(true);
  });
});
