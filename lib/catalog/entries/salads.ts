import type { RecipeEntry } from '../catalog-entry';
import { buildChillStep, buildPrepStep, holdRefrigerated } from '../step-builders';

export const SALADS: readonly RecipeEntry[] = [
  {
    key: 'harvest-salad',
    name: 'Apple and pecan salad',
    shortName: 'salad',
    icon: 'salad',
    category: 'side',
    baseGuests: 8,
    keywords: ['green salad', 'harvest'],
    ingredients: [
      [10, 'oz', 'salad greens'],
      [2, '', 'apples'],
      [0.75, 'cup', 'pecans'],
      [0.5, 'cup', 'dried cranberries'],
      [6, 'tbsp', 'olive oil'],
      [2, 'tbsp', 'cider vinegar'],
      [1, 'tbsp', 'maple syrup'],
      [2, 'tsp', 'Dijon mustard'],
    ],
    steps: [
      buildPrepStep('prepare', 'Prepare the salad', 10, {
        instruction: 'Wash and dry the greens. Shake the oil, vinegar, syrup and mustard in a jar.',
        hold: holdRefrigerated(10, 'Refrigerate, undressed'),
      }),
      buildPrepStep('toss', 'Toss the salad', 5, {
        instruction: 'Slice the apples and toss with the greens, pecans, cranberries and just enough dressing to coat.',
        hold: holdRefrigerated(0.5, 'Refrigerate'),
      }),
    ],
  },
  {
    key: 'coleslaw',
    name: 'Coleslaw',
    shortName: 'coleslaw',
    icon: 'salad',
    category: 'side',
    baseGuests: 10,
    keywords: ['cabbage salad'],
    ingredients: [
      [1, 'head', 'green cabbage'],
      [0.5, 'lb', 'carrots'],
      [1, 'cup', 'mayonnaise'],
      [2, 'tbsp', 'cider vinegar'],
      [1, 'tbsp', 'sugar'],
      [1, 'tsp', 'salt'],
    ],
    steps: [
      buildPrepStep('prepare', 'Make the coleslaw', 15, {
        instruction: 'Shred the cabbage and grate the carrots. Whisk everything else together and toss it through.',
      }),
      buildChillStep('chill', 'Chill the coleslaw', 120, {
        instruction: 'Cover and refrigerate. Stir before serving.',
        hold: holdRefrigerated(12, 'Keep in the fridge'),
      }),
    ],
    keepsOvernight: true,
  },
];
