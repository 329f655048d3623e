import {z} from 'zod';

/** Error messages by input name. */
export type FormErrors = Partial<Record<string, string>>;

/** A group of checkboxes sends nothing, one value or an array. */
export const checkboxGroupSchema = z
  .string()
  .or(z.array(z.string()))
  .default([])
  .transform(values => [values].flat());
