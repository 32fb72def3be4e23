import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

/** Keeps Expo's tools from calling home. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a shell command in view, and ends this script if it fails. */
export function run(command: string, options: SpawnSyncOptions = {}): void {
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', ...options });
  if (status === 0) return;
  console.error(`Failed: ${command}`);
  process.exit(status ?? 1);
}

export function prepareWeb(): void {
  run('npm run --silent --if-present prepare-web', { cwd: 'mobile' });
}
