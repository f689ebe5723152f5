import { createExportFile } from '@/lib/export/createExportFile';
import { setTimeZone } from '@/test/timeZones';

describe('createExportFile', () => {
  it('adds schemaVersion and exportedAt to the tables', () => {
    const { text } = createExportFile({ periods: [] }, Date.parse('2026-03-18T09:00Z'));

    expect(JSON.parse(text)).toEqual({
      schemaVersion: 1,
      exportedAt: '2026-03-18T09:00:00.000Z',
      periods: [],
    });
  });

  it('names the file after the local date', () => {
    setTimeZone('America/Los_Angeles');

    const { fileName } = createExportFile({}, Date.parse('2026-05-26T06:30Z'));

    expect(fileName).toBe('alcove-2026-05-25.json');
  });
});
