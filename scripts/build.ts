// Builds the server and the browser app, each only if its sources changed.
// Usage: npm run build [-- --only server|web] [-- --web-dir <folder>]
import { cpSync, existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { build } from 'esbuild';

import manifest from '../package.json';
import { fingerprint } from './fingerprint';
import { EXPO_ENVIRONMENT, prepareWeb, run } from './run';

const SHARED_SOURCES = ['core/src', 'package.json', 'package-lock.json', 'scripts/build.ts'];
const SERVER_SOURCES = ['server/src', ...SHARED_SOURCES];
const WEB_SOURCES = ['mobile', ...SHARED_SOURCES];
const STAMP = '.sources';
const COMPRESSIBLE = /\.(js|css|json|svg|ttf|wasm)$/;
// The two higher levels take ten times as long.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

function isFresh(folder: string, sources: string[]): boolean {
  const stamp = join(folder, STAMP);
  return existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint(sources);
}

/** Builds aside, so that a failed or interrupted build leaves the last one whole. */
async function replace(
  folder: string,
  sources: string[],
  make: (draft: string) => Promise<void>,
): Promise<void> {
  if (existsSync(folder) && readdirSync(folder).length > 0 && !existsSync(join(folder, STAMP))) {
    console.error(`${folder} holds files that this script did not build. Remove it or name another folder.`);
    process.exit(1);
  }
  const draft = `${resolve(folder)}.draft`;
  const stamp = fingerprint(sources);
  rmSync(draft, { recursive: true, force: true });
  await make(draft);
  writeFileSync(join(draft, STAMP), stamp);
  rmSync(folder, { recursive: true, force: true });
  renameSync(draft, folder);
}

async function bundleServer(outdir: string): Promise<void> {
  await build({
    entryPoints: ['server/src/cli.ts'],
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // These load files of their own, or are not written for strict mode, so the package depends on them.
    external: Object.keys(manifest.dependencies),
    // The bundled CommonJS libraries call `require` for Node's own modules.
    banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
  });
  // The catalogue is read from beside the code that loads it.
  cpSync('server/src/foods/catalogue', join(outdir, 'catalogue'), { recursive: true });
}

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
}

async function exportWeb(outdir: string): Promise<void> {
  // This build always talks to the server that serves it.
  const env = {
    ...process.env,
    ...EXPO_ENVIRONMENT,
    CI: '1',
    BROWSER_BUILD: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_PUBLIC_API_URL: undefined,
  };
  run(`npx expo export --platform web --output-dir "${outdir}"`, { cwd: 'mobile', env });
  const files = readdirSync(outdir, { recursive: true, withFileTypes: true });
  const compressible = files.filter((file) => file.isFile() && COMPRESSIBLE.test(file.name));
  await Promise.all(compressible.map((file) => precompress(join(file.parentPath, file.name))));
}

const { only, 'web-dir': webDir } = parseArgs({
  options: { only: { type: 'string' }, 'web-dir': { type: 'string', default: 'dist/web' } },
}).values;

if (only !== 'web' && !isFresh('dist/server', SERVER_SOURCES)) {
  console.log('Building the server…');
  await replace('dist/server', SERVER_SOURCES, bundleServer);
}
if (only !== 'server' && !isFresh(webDir, WEB_SOURCES)) {
  console.log('Building the browser app. The first time takes about a minute…');
  prepareWeb();
  await replace(webDir, WEB_SOURCES, exportWeb);
}
