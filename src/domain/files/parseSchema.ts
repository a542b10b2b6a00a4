import { getDotPath, safeParse, type GenericSchema } from 'valibot';

import { FileError } from './FileError';

/**
 * Files are checked with valibot, because yup takes too long over ten years of records.
 * `location` names `value` in the error.
 */
export function parseSchema<Output>(
  schema: GenericSchema<unknown, Output>,
  value: unknown,
  location?: string,
): Output {
  const result = safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  throw new FileError('damaged', {
    location: [location, getDotPath(result.issues[0])].filter(Boolean).join('.'),
  });
}
