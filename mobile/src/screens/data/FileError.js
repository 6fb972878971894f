/** A picked file was refused. docs/import-and-backup.md lists the codes. */
export class FileError extends Error {
  constructor({ code, rowNumber }) {
    super(`The file was refused with code ${code}`);
    this.name = "FileError";
    this.code = code;
    this.rowNumber = rowNumber;
  }
}

/** `scope` is the translation key that holds one message for each code. */
export function describeFileError(error, scope, t) {
  if (!(error instanceof FileError)) return t("data.readFailed");
  return t(`${scope}.${error.code}`, { rowNumber: error.rowNumber });
}
