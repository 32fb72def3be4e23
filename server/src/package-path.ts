import { fileURLToPath } from 'node:url';

/** A path inside this package. The source (server/src) and the bundle (dist/server) are equally deep. */
export function packagePath(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}
