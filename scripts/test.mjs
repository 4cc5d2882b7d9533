import './install.mjs';
import { browserInstallers } from './browser.mjs';
import { run, runSideBySide } from './run.mjs';

browserInstallers().forEach(run);

// None of these keeps every core busy by itself. The tests do.
await runSideBySide(
  'npm run lint',
  'npm run format:check && npm run typecheck && npm run build',
  'npm run test:bundles',
);
run('npm run test:unit');
run('npm run test:browser');
