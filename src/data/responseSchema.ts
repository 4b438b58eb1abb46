import { z, type ZodType } from 'zod';

const recordSchema = z.object({ id: z.string() });

/**
 * Returns the schema of a stored copy of a server record. It checks only the `id`, so when the
 * record's type changes, add a migration that drops the copies.
 */
export function createResponseSchema<Record extends { id: string }>(): ZodType<Record> {
  return z.custom<Record>((value) => recordSchema.safeParse(value).success);
}
