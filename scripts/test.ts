// Runs every test: rules, server and browser flows under Vitest, then the app's components under Jest.
import { installBrowserIfMissing } from './browser';
import { run } from './run';

installBrowserIfMissing();
run('npm run --silent build');
run('npx vitest run');
run('npx jest', { cwd: 'mobile' });
