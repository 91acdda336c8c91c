/** A failure that the operator can correct. Commands print its message alone, without a stack. */
export class OperatorError extends Error {
  override name = 'OperatorError';
}
