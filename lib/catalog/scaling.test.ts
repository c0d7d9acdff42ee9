import fc from 'fast-check';

import { createMenu } from '@/test/fixtures/menus';

import { CATALOG, configureDish, scaleDinner } from '.';

const roastEntries = CATALOG.filter((entry) => entry.roast);
const guestCounts = fc.integer({ min: 1, max: 40 });

describe('scaleDinner', () => {
  it.each([
    ['whole-turkey', 12, 15, 1],
    ['whole-turkey', 19, 23.75, 1],
    ['whole-turkey', 20, 12.5, 2],
    ['whole-turkey', 40, 25, 2],
    ['pork-loin', 10, 5, 1],
    ['roast-chicken', 12, 6, 2],
  ])('sizes %s for %d guests at %d lb × %d', (catalogKey, guests, weightLb, roastCount) => {
    expect(scaleDinner(createMenu([catalogKey]), guests).dishes[0]).toMatchObject({ weightLb, roastCount });
  });

  it('feeds every guest with roasts that stores sell', () => {
    const property = fc.property(fc.constantFrom(...roastEntries), guestCounts, ({ key, roast }, guests) => {
      const [{ weightLb, roastCount }] = scaleDinner(createMenu([key]), guests).dishes;
      expect(weightLb * roastCount).toBeGreaterThanOrEqual(roast.poundsPerGuest * guests);
      expect(weightLb).toBeLessThanOrEqual(roast.maxWeightLb);
    });
    fc.assert(property, { seed: 1 });
  });

  it('gives the same dinner whatever guest count came before', () => {
    const dinner = createMenu(['whole-turkey', 'mashed-potatoes']);
    const property = fc.property(guestCounts, guestCounts, (earlierGuests, guests) => {
      expect(scaleDinner(scaleDinner(dinner, earlierGuests), guests)).toEqual(scaleDinner(dinner, guests));
    });
    fc.assert(property, { seed: 1 });
  });

  it('leaves the steps of a side unchanged', () => {
    const dinner = createMenu(['mashed-potatoes']);
    expect(scaleDinner(dinner, 40).dishes).toEqual(dinner.dishes);
  });

  it('clamps the guest count', () => {
    expect([0, 99].map((guests) => scaleDinner(createMenu([]), guests).guests)).toEqual([1, 40]);
  });
});

describe('a weight already bought', () => {
  const dinner = createMenu(['whole-turkey'], 8);
  const editedDinner = { ...dinner, dishes: [configureDish(dinner.dishes[0], { weightLb: 16 })] };

  it('is kept when the cook entered it', () => {
    expect(scaleDinner(editedDinner, 4).dishes[0].weightLb).toBe(16);
  });

  it('is kept through later changes once keepsWeights was chosen', () => {
    expect(scaleDinner(scaleDinner(dinner, 12, { keepsWeights: true }), 16).dishes[0].weightLb).toBe(10);
  });

  it('is replaced when keepsWeights is false', () => {
    expect(scaleDinner(editedDinner, 4, { keepsWeights: false }).dishes[0].weightLb).toBe(5);
  });
});
