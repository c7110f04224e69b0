import type {ValidateOptions} from 'yup';

interface SyncSchema<Value> {
  validateSync(input: unknown, options: ValidateOptions): Value;
}

/** The validated value, without unknown keys; null if `input` is invalid. */
export function parseWithSchema<Value>(
  schema: SyncSchema<Value>,
  input: unknown,
): Value | null {
  try {
    return schema.validateSync(input, {
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch {
    // Casting an unexpected value can also throw a TypeError.
    return null;
  }
}
