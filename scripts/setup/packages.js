import { whenChanged } from './freshness.js';
import { announce, run } from './shell.js';

export function installPackages() {
  whenChanged('node_modules/.installed-from', ['package-lock.json'], () => {
    announce('Installing npm packages');
    run(['npm', 'ci', '--include=dev', '--ignore-scripts', '--loglevel=error']);
  });
}
