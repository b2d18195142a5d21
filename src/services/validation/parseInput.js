import {CodedError} from '../../utils/CodedError';
import {ErrorCode} from '../constants';

/** `message` is a sentence for the user about the input named `field`. */
export function createInputError(field, message) {
  return new CodedError(
    ErrorCode.INVALID_INPUT,
    `Invalid ${field || 'input'}: ${message}`,
    {field, message},
  );
}

/** Returns the output of the zod `schema`, or throws INVALID_INPUT. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw createInputError(path.join('.'), message);
  }
  return result.data;
}
