import fc from 'fast-check';

import { createLongDinner } from '@/test/fixtures/export';
import { createMenu, createMenuArbitrary, createSolvedThanksgiving } from '@/test/fixtures/menus';

import { DEFAULT_OVEN, type Dinner } from '../model';
import { buildPlan } from '../scheduling';
import { buildExportModel } from './export-model';
import { paginateExport } from './paginate';

function buildModel(dinner: Dinner) {
  return buildExportModel(dinner, buildPlan(dinner, [DEFAULT_OVEN]));
}

it('keeps every row, in order and under its own date', () => {
  const listDatedRows = (days) => days.flatMap(({ date, rows }) => rows.map(({ id }) => `${date} ${id}`));
  const property = fc.property(createMenuArbitrary(), (dinner) => {
    const model = buildModel(dinner);
    const paginatedDays = paginateExport(model).flatMap((page) => page.columns.flat());
    expect(listDatedRows(paginatedDays)).toEqual(listDatedRows(model.days));
  });
  fc.assert(property, { seed: 7, numRuns: 30, examples: [[createLongDinner(99)]] });
});

it('sets a short plan in one column of large type', () => {
  const [page] = paginateExport(buildModel(createMenu(['buttered-peas'])));
  expect(page).toMatchObject({ fontSize: 18, columns: [expect.anything()] });
});

it('repeats the date at the top of a column that continues a day', () => {
  const [page] = paginateExport(buildModel(createSolvedThanksgiving()));
  expect(page.columns[1][0]).toMatchObject({ date: 'Thursday, November 25', caption: 'Continued' });
});

it('numbers the pages of a long plan', () => {
  const pages = paginateExport(buildModel(createLongDinner()));
  expect(pages[1].label).toBe(`Page 2 of ${pages.length}`);
});

it('gives an empty plan one page without columns', () => {
  expect(paginateExport(buildModel(createMenu([])))).toMatchObject([{ columns: [] }]);
});
