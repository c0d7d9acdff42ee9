/** @jest-environment ./test/los-angeles-environment.js */
import { dinnerSchema, type Dinner } from '@/lib/model';
import { formatDate, formatTime } from '@/lib/time';
import { createTemplateDinner } from '@/test/fixtures/menus';
import { planDinner } from '@/test/fixtures/plan-steps';

function reloadDinner(dinner: Dinner) {
  return dinnerSchema.parse(JSON.parse(JSON.stringify(dinner)));
}

describe('a 4 pm dinner in Los Angeles, which is on the next day in UTC', () => {
  const dinner = reloadDinner(reloadDinner(createTemplateDinner('thanksgiving', Date.parse('2027-11-26T00:00:00Z'))));

  function listDates(phase: string) {
    const steps = planDinner(dinner).steps.filter((step) => step.phase === phase);
    return [...new Set(steps.map((step) => formatDate(step.plannedStart)))];
  }

  test('stays on Thursday after two reloads', () => {
    expect(formatTime(dinner.serveAt, 12)).toBe('4:00 PM');
    expect(listDates('servingDay')).toEqual(['Thursday, Nov 25']);
  });

  test('has its day-before work on Wednesday', () => {
    expect(listDates('dayBefore')).toEqual(['Wednesday, Nov 24']);
  });
});
