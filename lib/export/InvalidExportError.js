/**
 * A file that restore refuses. `location` is `{ tableName, recordIndex, key }`, with only the
 * properties that apply to `code`.
 */
export class InvalidExportError extends Error {
  constructor(code, location = {}) {
    super(`Invalid export file: code ${code}, location ${JSON.stringify(location)}`);
    this.name = 'InvalidExportError';
    this.code = code;
    this.location = location;
  }
}
