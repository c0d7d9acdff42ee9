import { toFileName } from './share-sheet';

it.each([
  ['Thanksgiving plan, Nov 25', 'Thanksgiving-plan-Nov-25.pdf'],
  ['Nana’s Noël 🎄', 'Nanas-Noël.pdf'],
  ['../a/b: c?', 'a-b-c.pdf'],
  ['🦃', 'Ovenbell.pdf'],
])('names the file of "%s" %s', (title, expected) => {
  expect(toFileName(title, 'pdf')).toBe(expected);
});
