/** A fault in the arguments or the case file, which is reported without a stack trace. */
export class InputError extends Error {}

/** Awaits a file operation, and reports its failure as an `InputError` that starts with `context`. */
export async function withInputError<Value>(
  context: string,
  operation: Promise<Value>,
): Promise<Value> {
  try {
    return await operation;
  } catch (error) {
    throw new InputError(`${context}: ${(error as Error).message}`, { cause: error });
  }
}
