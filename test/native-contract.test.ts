import { readFileSync, writeFileSync } from 'node:fs';

import { getPalette } from '@/constants/colors';
import { startCooking } from '@/lib/cooking';
import { createDinner } from '@/lib/model';
import { NEXT_URL, selectNewCommands } from '@/lib/snapshot';
import { MINUTE_MS } from '@/lib/time';

import commandsFixture from './fixtures/commands-v1.json';
import { addCustomDish, OVENS } from './fixtures/menus';
import { createSnapshot } from './fixtures/surfaces';
import { THANKSGIVING_SERVE_AT } from './times';

const SNAPSHOT_FIXTURE_PATH = 'test/fixtures/snapshot-v1.json';
const ANDROID_DIRECTORY = 'modules/ovenbell-surfaces/android/src/main';
const KOTLIN_DIRECTORY = `${ANDROID_DIRECTORY}/java/app/ovenbell/surfaces`;
const SWIFT_DIRECTORY = 'targets/watch/_shared';

/** The native type of each field that holds an object or a list of objects. */
const TYPE_NAMES: Record<string, string> = {
  frames: 'Frame',
  cards: 'Card',
  countdown: 'Countdown',
  next: 'NextStep',
  done: 'DoneAction',
  check: 'CheckPrompt',
};

type Fields = Record<string, string>;

function readSource(path: string) {
  return readFileSync(path, 'utf8');
}

/** A dinner that uses every field. It has no catalog dish, so that a reworded recipe leaves the fixture as it is. */
function createContractSnapshot() {
  const now = THANKSGIVING_SERVE_AT - 50 * MINUTE_MS;
  const draft = createDinner({ name: 'Supper', serveAt: THANKSGIVING_SERVE_AT, createId: () => 'supper' });
  const dinner = addCustomDish(draft, 'ham', [
    { title: 'Bake the ham', durationMin: 30, tempF: 325 },
    { title: 'Check the ham', durationMin: 5, tempF: 325, passive: false, isThermometerCheck: true, targetTempF: 145 },
  ]);
  return createSnapshot([startCooking(dinner, OVENS, { now })], now, { handledCommandIds: [commandsFixture[0]!.id] });
}

function getSwiftType(name: string, value: unknown): string {
  if (Array.isArray(value)) return `[${getSwiftType(name, value[0])}]`;
  if (typeof value === 'number') return name === 'version' ? 'Int' : 'Double';
  return TYPE_NAMES[name] ?? (typeof value === 'boolean' ? 'Bool' : 'String');
}

/** Maps `typeName` and each nested type to its fields, in Swift's notation. A field that some value lacks is optional. */
function inferTypes(typeName: string, values: Record<string, unknown>[]): Record<string, Fields> {
  const fields: Fields = {};
  const types = { [typeName]: fields };
  for (const name of new Set(values.flatMap(Object.keys))) {
    const fieldValues = values.map((value) => value[name]).filter((value) => value !== undefined);
    fields[name] = getSwiftType(name, fieldValues[0]) + (fieldValues.length < values.length ? '?' : '');
    if (TYPE_NAMES[name]) Object.assign(types, inferTypes(TYPE_NAMES[name], fieldValues.flat() as typeof values));
  }
  return types;
}

function parseTypes(source: string, typePattern: RegExp, fieldPattern: RegExp): Record<string, Fields> {
  const entries = [...source.matchAll(typePattern)].map(([, typeName, body = '']) => [
    typeName,
    Object.fromEntries([...body.matchAll(fieldPattern)].map(([, name, type]) => [name, type])),
  ]);
  return Object.fromEntries(entries);
}

function parseSwiftTypes(fileName: string) {
  return parseTypes(
    readSource(`${SWIFT_DIRECTORY}/${fileName}`),
    /^struct (\w+): \w+ \{$(.*?)^\}/gms,
    /^ {2}let (\w+): (\S+)$/gm
  );
}

if (process.env.UPDATE_FIXTURES)
  writeFileSync(SNAPSHOT_FIXTURE_PATH, JSON.stringify(createContractSnapshot(), null, 2));
const snapshotFixture = JSON.parse(readSource(SNAPSHOT_FIXTURE_PATH));
const snapshotTypes = inferTypes('Snapshot', [snapshotFixture]);

describe('the snapshot fixture', () => {
  it('equals what TypeScript produces', () => {
    expect(createContractSnapshot()).toStrictEqual(snapshotFixture);
  });

  it('has exactly the fields and types of the Swift structs', () => {
    expect(parseSwiftTypes('Snapshot.swift')).toEqual(snapshotTypes);
  });

  it('has every field that Kotlin reads, with the same type', () => {
    const source = readSource(`${KOTLIN_DIRECTORY}/Snapshot.kt`);
    const kotlinTypes = parseTypes(
      source,
      /^internal class (\w+)\(.*?\{$(.*?)^\}/gms,
      /^ {2}val (\w+): (\S+) = json\.\w+\("\1"\)/gm
    );
    const kotlinFields = Object.entries(kotlinTypes).flatMap(([typeName, fields]) =>
      Object.entries(fields).map(([name, type]) => ({ typeName, name, type }))
    );

    expect(kotlinFields).toHaveLength(source.match(/^ {2}val \w+:/gm)!.length);
    for (const { typeName, name, type } of kotlinFields) {
      expect(snapshotTypes[typeName]?.[name]).toBe(type.replace('Long', 'Double').replace(/List<(\w+)>/, '[$1]'));
    }
  });

  it('has the version that Swift and Kotlin support', () => {
    expect(readSource(`${SWIFT_DIRECTORY}/Snapshot.swift`)).toContain(
      `supportedVersion = ${snapshotFixture.version}\n`
    );
    expect(readSource(`${KOTLIN_DIRECTORY}/Snapshot.kt`)).toContain(`SUPPORTED_VERSION = ${snapshotFixture.version}\n`);
  });
});

describe('the commands fixture', () => {
  it('is accepted by TypeScript without loss', () => {
    const commandTexts = commandsFixture.map((command) => JSON.stringify(command));
    expect(selectNewCommands(commandTexts, [])).toStrictEqual(commandsFixture);
  });

  it('has exactly the fields of the Swift struct', () => {
    expect(parseSwiftTypes('Command.swift')).toEqual(inferTypes('Command', commandsFixture));
  });

  it('has exactly the command types that Swift creates', () => {
    const types = [...readSource(`${SWIFT_DIRECTORY}/Command.swift`).matchAll(/type: "(\w+)"/g)].map(
      ([, type]) => type
    );
    expect(types).toEqual(commandsFixture.map(({ type }) => type));
  });

  it('has exactly the fields that Kotlin writes', () => {
    const source = readSource(`${KOTLIN_DIRECTORY}/Command.kt`);
    const [completeStep] = commandsFixture;
    expect([...source.matchAll(/\.put\("(\w+)"/g)].map(([, name]) => name)).toEqual(Object.keys(completeStep!));
    expect(source).toContain(`.put("type", "${completeStep?.type}")`);
  });
});

describe('native constants', () => {
  it.each([
    ['values', 'light'],
    ['values-night', 'dark'],
  ] as const)('Android’s %s colors are the %s palette', (directory, scheme) => {
    const matches = [
      ...readSource(`${ANDROID_DIRECTORY}/res/${directory}/colors.xml`).matchAll(/"ovenbell_(\w+)">(#\w+)/g),
    ];
    const toCamelCase = (name = '') => name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase());
    expect(matches.length).toBeGreaterThan(0);
    expect(getPalette(scheme, 'harvest')).toMatchObject(
      Object.fromEntries(matches.map(([, name, hex]) => [toCamelCase(name), hex]))
    );
  });

  it('the watch’s colors are the dark palette', () => {
    expect(getPalette('dark', 'harvest')).toMatchObject(require('@/targets/watch/expo-target.config').colors);
  });

  it('Android’s "next" shortcut uses the same URL as the Live Activity', () => {
    expect(readSource(`${KOTLIN_DIRECTORY}/Links.kt`)).toContain(`"${NEXT_URL}"`);
  });
});
