import { GUEST_RANGE, WEIGHT_RANGE_LB } from '../model';
import { createNumberSchema, createTextSchema } from './field-schemas';

function getMessages(result) {
  return result.error.issues.map((issue) => issue.message);
}

describe('createNumberSchema', () => {
  const weightSchema = createNumberSchema({ range: WEIGHT_RANGE_LB, unit: 'lb' });

  it('accepts both ends of the range', () => {
    expect(['0,5', '30'].map((text) => weightSchema.parse(text))).toEqual([0.5, 30]);
  });

  it.each(['', 'heavy', '0.4', '30.1'])('rejects %j with a message that names the range', (text) => {
    expect(getMessages(weightSchema.safeParse(text))).toEqual(['Enter a number from 0.5 to 30 lb.']);
  });

  it('rejects a fraction when isInteger is set', () => {
    const result = createNumberSchema({ range: GUEST_RANGE, isInteger: true }).safeParse('2.5');
    expect(getMessages(result)).toEqual(['Enter a whole number from 1 to 40.']);
  });
});

describe('createTextSchema', () => {
  const nameSchema = createTextSchema({ maxLength: 12, requiredMessage: 'Enter a name.' });

  it('normalizes whitespace before it checks the length', () => {
    expect(nameSchema.parse('  Sunday \n roast ')).toBe('Sunday roast');
  });

  it('rejects blank text with requiredMessage', () => {
    expect(getMessages(nameSchema.safeParse('  '))).toEqual(['Enter a name.']);
  });

  it('rejects text over maxLength', () => {
    expect(getMessages(nameSchema.safeParse('Christmas dinner'))).toEqual(['Use 12 characters or fewer.']);
  });
});
