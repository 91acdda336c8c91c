import path from 'node:path';

/** npm runs a script in its package's directory and passes the user's own as INIT_CWD. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}
