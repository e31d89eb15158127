import { z } from 'zod';
import { formatCount } from './format';

/** Returns the rule of a form's text field: trimmed, and at most `maxLength` characters. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${formatCount(maxLength, 'character')}.`);
}
