import './install.mjs';
import { browserInstaller, findBrowser } from './browser.mjs';
import { run } from './run.mjs';

if (!findBrowser()) run(browserInstaller());

for (const part of ['format:check', 'lint', 'typecheck', 'test:unit', 'test:bundles', 'test:browser'])
  run(`npm run ${part}`);
