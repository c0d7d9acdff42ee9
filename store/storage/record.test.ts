import * as z from 'zod/mini';

import { decodeRecord, encodeRecord, MAX_RECORD_BYTES } from './record';

const textFormat = { schema: z.string(), migrations: [] };
const migratedFormat = {
  schema: z.string(),
  migrations: [(data: unknown) => `${data} v2`, (data: unknown) => `${data} v3`],
};

describe('encodeRecord', () => {
  it('writes the current version with the data', () => {
    expect(encodeRecord(migratedFormat, 'a')).toEqual({ status: 'encoded', text: '{"version":3,"data":"a"}' });
  });

  it('refuses a number that JSON would turn into null', () => {
    expect(encodeRecord({ schema: z.number(), migrations: [] }, NaN)).toEqual({ status: 'invalid' });
  });

  it('measures the size limit in bytes, not characters', () => {
    const characterCount = MAX_RECORD_BYTES / 2;
    expect(encodeRecord(textFormat, 'a'.repeat(characterCount)).status).toBe('encoded');
    expect(encodeRecord(textFormat, '°'.repeat(characterCount)).status).toBe('tooLarge');
  });
});

describe('decodeRecord', () => {
  it.each([
    [1, 'a v2 v3'],
    [2, 'a v3'],
    [3, 'a'],
  ])('applies only the migrations after version %i', (version, expected) => {
    const text = JSON.stringify({ version, data: 'a' });
    expect(decodeRecord(migratedFormat, text)).toEqual({ status: 'decoded', value: expected });
  });

  it('reports a newer version', () => {
    expect(decodeRecord(textFormat, '{"version":2,"data":"a"}')).toEqual({
      status: 'unreadable',
      reason: 'newerVersion',
    });
  });

  it.each(['', '{"version":1,"da', 'null', '{"data":"a"}', '{"version":0,"data":"a"}', '{"version":1,"data":5}'])(
    'reports %j as damaged',
    (text) => {
      expect(decodeRecord(textFormat, text)).toEqual({ status: 'unreadable', reason: 'damaged' });
    }
  );

  it('reports a record as damaged when its migration throws', () => {
    const format = { schema: z.string(), migrations: [() => JSON.parse('{')] };
    expect(decodeRecord(format, '{"version":1,"data":"a"}')).toEqual({ status: 'unreadable', reason: 'damaged' });
  });
});
