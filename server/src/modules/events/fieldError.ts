/** A value that cannot be parsed. `message` is shown to the operator. */
export class FieldError extends Error {}

const MAX_QUOTED_LENGTH = 60;

export function quoteValue(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
