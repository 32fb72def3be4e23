import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android|__tests__|.*\.tsbuildinfo)$/;

function sourcesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourcesUnder(join(path, name)));
}

/** Changes when any source file under these paths does. */
export function fingerprint(paths: string[]): string {
  const hash = createHash('sha1');
  for (const file of paths.flatMap(sourcesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}
