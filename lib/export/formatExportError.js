import { MAX_EXPORT_SIZE_MB, TABLE_LABELS } from '@/constants/userData';

// An unknown key comes from the file, so it can have any length.
const MAX_DISPLAYED_KEY_LENGTH = 40;

const MESSAGE_FORMATTERS = {
  emptyFile: () => 'This file is empty. Try saving it to this phone again.',
  fileTooLarge: () =>
    `This file is too big. Alcove can only open files up to ${MAX_EXPORT_SIZE_MB} MB.`,
  invalidEncoding: () =>
    'This file isn’t text that Alcove can read. If you changed your export in another app, save it again as UTF-8.',
  invalidJson: () => 'This file is cut short or damaged. Try another copy of it.',
  notAnExport: () =>
    'This file isn’t an Alcove export. Look for one whose name starts with “alcove”.',
  newerVersion: () => 'This file is from a newer Alcove. Update the app, then try again.',
  invalidRecord: (subject) => `${subject} is damaged.`,
  unknownKey: (subject, key) => `${subject} has a part called “${key}” that Alcove doesn’t know.`,
  missingKey: (subject, key) => `${subject} is missing a part called “${key}”.`,
  invalidValue: (subject, key) => `${subject} has something in “${key}” that Alcove can’t use.`,
  textTooLong: (subject, key) => `${subject} has too much writing in “${key}”.`,
  duplicateRecord: (subject, key) => `${subject} has the same “${key}” as an earlier one.`,
  missingReference: (subject) => `${subject} belongs to something that isn’t in the file.`,
  invalidPeriodRange: (subject) => `${subject} ends before it starts.`,
  periodOverlap: (subject) => `${subject} shares days with another period.`,
};

/** Returns the message that the user sees for an InvalidExportError. Records are numbered from 1. */
export function formatExportError({ code, location }) {
  const { tableName, recordIndex, key } = location;
  const subject = tableName
    ? `Entry ${recordIndex + 1} in ${TABLE_LABELS[tableName]}`
    : 'This file';
  return MESSAGE_FORMATTERS[code](subject, key?.slice(0, MAX_DISPLAYED_KEY_LENGTH));
}
