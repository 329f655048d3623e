/**
 * `{...base, ...extension}` for code that runs on every call. In Node 20, each key added after a
 * leading spread allocates a hidden class in the old heap generation, every time.
 */
export function mergeObjects<Base extends object, Extension extends object>(
  base: Base,
  extension: Extension,
): Base & Extension {
  return Object.assign({}, base, extension);
}
