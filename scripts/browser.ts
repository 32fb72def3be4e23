import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_APPS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

function onPath(command: string): string[] {
  return (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, command));
}

/** The browser that the flows run in: CHROMIUM_PATH, or one that is installed. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH || [...CHROMIUM_COMMANDS.flatMap(onPath), ...CHROMIUM_APPS].find(existsSync)
  );
}

function hasCjkFonts(): boolean {
  if (process.platform !== 'linux') return true;
  return ['ja', 'ko', 'zh-cn'].every(
    (language) => spawnSync('fc-list', [`:lang=${language}`]).stdout?.length,
  );
}

export function installBrowserIfMissing(): void {
  const missing = [
    ...(findChromium() ? [] : ['chromium']),
    ...(hasCjkFonts() ? [] : ['fontconfig', 'fonts-noto-cjk']),
  ];
  if (missing.length === 0) return;
  const sudo = process.getuid?.() === 0 ? '' : 'sudo ';
  console.log(`The browser tests need ${missing.join(', ')}. Installing with ${sudo}apt-get…`);
  const { status } = spawnSync(
    `${sudo}apt-get update -qq && ${sudo}env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq ${missing.join(' ')}`,
    { shell: true, stdio: 'inherit' },
  );
  if (status === 0) return;
  console.error(
    `Could not install ${missing.join(', ')}. Install them yourself and run npm test again. CHROMIUM_PATH can name any Chrome or Chromium.`,
  );
  process.exit(1);
}
