/**
 * A failure with a stable `code`, from which the UI chooses its sentence.
 * `details` holds the values that the sentence names.
 */
export class CodedError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'CodedError';
    this.code = code;
    this.details = details;
  }
}
