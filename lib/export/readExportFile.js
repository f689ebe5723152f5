import { SCHEMA_VERSION } from '@/constants/schemaVersion';
import { MAX_EXPORT_SIZE_MB, TABLE_NAMES } from '@/constants/userData';
import { InvalidExportError } from '@/lib/export/InvalidExportError';
import { validateConstraints } from '@/lib/export/validateConstraints';
import { exportRootSchema, RECORD_SCHEMAS } from '@/schemas/exportFile';

const BYTES_PER_MB = 1_000_000;

// `fatal` rejects other encodings, which would otherwise corrupt notes. The decoder drops a BOM.
function decodeText(buffer) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(buffer);
  } catch {
    throw new InvalidExportError('invalidEncoding');
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidExportError(text.trimStart().startsWith('{') ? 'invalidJson' : 'notAnExport');
  }
}

function validateSchemaVersion(content) {
  if (content?.schemaVersion === undefined) {
    throw new InvalidExportError('notAnExport');
  }
  if (Number.isInteger(content.schemaVersion) && content.schemaVersion > SCHEMA_VERSION) {
    throw new InvalidExportError('newerVersion');
  }
}

function getErrorCode(issue, input) {
  const [key] = issue.path;
  if (issue.code === 'unrecognized_keys') {
    return 'unknownKey';
  }
  if (key === undefined) {
    return 'invalidRecord';
  }
  if (input[key] === undefined) {
    return 'missingKey';
  }
  return issue.code === 'too_big' && issue.type === 'string' ? 'textTooLong' : 'invalidValue';
}

function parseObject(schema, input, location) {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const [key] = issue.keys ?? issue.path;
  throw new InvalidExportError(getErrorCode(issue, input), { ...location, key });
}

// Records are parsed one at a time, so that parsing stops at the first error.
function parseTables(root) {
  const recordsByTable = {};
  for (const tableName of TABLE_NAMES) {
    const recordSchema = RECORD_SCHEMAS[tableName].strict();
    recordsByTable[tableName] = root[tableName].map((record, recordIndex) =>
      parseObject(recordSchema, record, { tableName, recordIndex }),
    );
  }
  return recordsByTable;
}

/**
 * Reads and validates an export. An unknown key is an error, because restore would lose its value.
 * @returns {Promise<{ exportedAt: string, recordsByTable: object }>} Tables are in TABLE_NAMES order.
 * @throws {InvalidExportError} For the first rule that `blob` violates.
 */
export async function readExportFile(blob) {
  if (blob.size === 0) {
    throw new InvalidExportError('emptyFile');
  }
  if (blob.size > MAX_EXPORT_SIZE_MB * BYTES_PER_MB) {
    throw new InvalidExportError('fileTooLarge');
  }

  const content = parseJson(decodeText(await blob.arrayBuffer()));
  validateSchemaVersion(content);
  const root = parseObject(exportRootSchema.strict(), content);
  const recordsByTable = parseTables(root);
  validateConstraints(recordsByTable);
  return { exportedAt: root.exportedAt, recordsByTable };
}
