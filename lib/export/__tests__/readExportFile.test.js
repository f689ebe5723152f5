import { formatExportError } from '@/lib/export/formatExportError';
import { readExportFile } from '@/lib/export/readExportFile';
import {
  buildAllRecords,
  buildExportBlob,
  buildExportContent,
  buildRecord,
} from '@/test/builders/userData';
import { createFakeBlob } from '@/test/fakes/createFakeFiles';

function readErrorMessage(blob) {
  return readExportFile(blob).then(() => null, formatExportError);
}

function reverseKeys(object) {
  return Object.fromEntries(Object.entries(object).reverse());
}

describe('a re-saved file', () => {
  const dayLogs = [buildRecord('dayLogs', { note: 'Café\nthen home' })];
  const content = buildExportContent({ dayLogs });
  const text = JSON.stringify(content, null, 2);

  it.each([
    ['a byte-order mark', `\uFEFF${text}`],
    ['CRLF line endings', text.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(content, null, '\t')],
    ['no indentation', JSON.stringify(content)],
    ['surrounding blank lines', `\n${text}\n\n`],
    ['escaped non-ASCII characters', text.replace('é', '\\u00e9')],
    ['timestamps with an offset', text.replaceAll('09:00:00.000Z', '14:30:00+05:30')],
    ['another table order', JSON.stringify(reverseKeys(content))],
    ['another column order', JSON.stringify({ ...content, dayLogs: dayLogs.map(reverseKeys) })],
  ])('gives the same records with %s', async (_, savedText) => {
    const { recordsByTable } = await readExportFile(createFakeBlob(savedText));

    expect(recordsByTable).toEqual(buildAllRecords({ dayLogs }));
  });

  it.each([
    ['UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['Latin-1', Buffer.from(text, 'latin1')],
  ])('is refused in %s, with the encoding to use', async (_, bytes) => {
    expect(await readErrorMessage(createFakeBlob(bytes))).toMatch(/save it again as UTF-8/);
  });
});

describe('a valid record', () => {
  it.each([
    ['a future period', 'periods', { startDate: '2099-01-01', endDate: '2099-01-05' }],
    ['an open period', 'periods', { endDate: null, lastConfirmedDate: '2026-03-20' }],
    ['a future day log', 'dayLogs', { date: '2099-01-01' }],
    ['a note of 500 code units', 'dayLogs', { note: '🙂'.repeat(250) }],
    ['a removed guide', 'guideProgress', { guideId: 'removed' }],
    ['a removed quiz', 'quizAttempts', { guideId: 'removed' }],
    ['a removed checker answer', 'questions', { sourceCheckerId: 'removed' }],
    ['a removed affirmation', 'favouriteAffirmations', { affirmationId: 'removed' }],
    ['a removed mood tag', 'moodCheckIns', { tags: ['calm', 'removed'] }],
    ['an unlisted help country', 'settings', { helpCountry: 'ZZ' }],
    ['a UUID', 'studyTasks', { id: '3f2b8c1e-7a45-4d0e-9c66-0b1d2e3f4a5b' }],
    ['ISO week 53', 'routineTicks', { periodKey: '2026-W53' }],
  ])('can have %s', async (_, tableName, overrides) => {
    const blob = buildExportBlob({ [tableName]: [buildRecord(tableName, overrides)] });

    const { recordsByTable } = await readExportFile(blob);

    expect(recordsByTable[tableName]).toMatchObject([overrides]);
  });

  it('gets the default for a character option that this release lacks', async () => {
    const character = [buildRecord('character', { hairStyle: 'unknown', outfit: 'kurta' })];

    const { recordsByTable } = await readExportFile(buildExportBlob({ character }));

    expect(recordsByTable.character).toMatchObject([{ hairStyle: 'puffs', outfit: 'kurta' }]);
  });
});

describe('an invalid file', () => {
  it.each([
    ['no bytes', '', /is empty/],
    ['plain text', 'Shopping list', /isn’t an Alcove export/],
    ['a JSON array', '[]', /isn’t an Alcove export/],
    ['JSON null', 'null', /isn’t an Alcove export/],
    ['another app’s JSON', '{"cycles":[]}', /isn’t an Alcove export/],
    ['truncated JSON', '{"schemaVersion":1,"peri', /cut short or damaged/],
    ['a JPEG header', [0xff, 0xd8, 0xff, 0xe0], /isn’t text/],
    ['a newer schemaVersion', '{"schemaVersion":999,"newTable":[]}', /from a newer Alcove/],
  ])('is refused with its cause when it holds %s', async (_, content, expectedMessage) => {
    expect(await readErrorMessage(createFakeBlob(content))).toMatch(expectedMessage);
  });

  it('is refused without being read when it exceeds 50 MB', async () => {
    const blob = { size: 50_000_001, arrayBuffer: jest.fn() };

    expect(await readErrorMessage(blob)).toMatch(/too big.*50 MB/);
    expect(blob.arrayBuffer).not.toHaveBeenCalled();
  });

  it.each([
    [{ diary: [] }, 'This file has a part called “diary” that Alcove doesn’t know.'],
    [{ periods: undefined }, 'This file is missing a part called “periods”.'],
    [{ periods: {} }, 'This file has something in “periods” that Alcove can’t use.'],
    [{ settings: [] }, 'This file has something in “settings” that Alcove can’t use.'],
    [{ schemaVersion: '1' }, 'This file has something in “schemaVersion” that Alcove can’t use.'],
    [{ exportedAt: 'today' }, 'This file has something in “exportedAt” that Alcove can’t use.'],
  ])('is refused with the key when its top level has %p', async (overrides, expectedMessage) => {
    expect(await readErrorMessage(buildExportBlob(overrides))).toBe(expectedMessage);
  });
});

describe('an invalid record', () => {
  it('is identified by its table and its number from 1', async () => {
    const blob = buildExportBlob({ dayLogs: [buildRecord('dayLogs'), null] });

    expect(await readErrorMessage(blob)).toBe('Entry 2 in Day logs is damaged.');
  });

  it.each([
    ['dayLogs', { weight: 40 }, /has a part called “weight” that Alcove doesn’t know/],
    ['dayLogs', { flow: undefined }, /is missing a part called “flow”/],
    ['dayLogs', { date: '2026-02-30' }, /something in “date”/],
    ['dayLogs', { discomforts: ['hiccups'] }, /something in “discomforts”/],
    ['character', { nickname: 'a'.repeat(21) }, /too much writing in “nickname”/],
    ['questions', { text: ' ' }, /something in “text”/],
    ['quizAttempts', { score: 11 }, /something in “score”/],
    ['moodCheckIns', { mood: 0 }, /something in “mood”/],
    ['routineTicks', { periodKey: '2026-W54' }, /something in “periodKey”/],
    ['routineTicks', { itemId: 'unknown' }, /belongs to something that isn’t in the file/],
    ['routineItems', { routineId: 'unknown' }, /belongs to something that isn’t in the file/],
    ['periods', { startDate: '2026-03-05', endDate: '2026-03-01' }, /ends before it starts/],
  ])('of %s with %p is refused with its cause', async (tableName, overrides, expectedMessage) => {
    const blob = buildExportBlob({ [tableName]: [buildRecord(tableName, overrides)] });

    expect(await readErrorMessage(blob)).toMatch(expectedMessage);
  });

  it.each([
    ['studyTasks', { id: 'same' }, /^Entry 2 in Study tasks has the same “id”/],
    ['dayLogs', { date: '2026-03-02' }, /^Entry 2 in Day logs has the same “date”/],
    ['questions', { sourceCheckerId: 'same' }, /has the same “sourceCheckerId”/],
    ['routineTicks', { itemId: 'item-1', periodKey: '2026-W10' }, /has the same “periodKey”/],
  ])('of %s is refused when it repeats %p', async (tableName, sharedValues, expectedMessage) => {
    const records = [
      buildRecord(tableName, { id: 'first', ...sharedValues }),
      buildRecord(tableName, { id: 'second', ...sharedValues }),
    ];

    const message = await readErrorMessage(buildExportBlob({ [tableName]: records }));

    expect(message).toMatch(expectedMessage);
  });

  it.each([
    ['an ended period', '2026-03-05'],
    ['the days that an open period reserves', null],
  ])('is refused when it overlaps %s, in any file order', async (_, endDate) => {
    const periods = [
      buildRecord('periods', { id: 'first', startDate: '2026-03-05', endDate: '2026-03-07' }),
      buildRecord('periods', { id: 'second', startDate: '2026-01-01', endDate: '2026-01-05' }),
      buildRecord('periods', { id: 'third', startDate: '2026-03-01', endDate }),
    ];

    const message = await readErrorMessage(buildExportBlob({ periods }));

    expect(message).toBe('Entry 1 in Periods shares days with another period.');
  });
});
