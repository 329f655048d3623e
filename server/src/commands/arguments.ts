import path from 'node:path';

/** npm runs scripts in `server/`; INIT_CWD is where the operator ran npm. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
