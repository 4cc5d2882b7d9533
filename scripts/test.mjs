import './install.mjs';
import { browserInstallers } from './browser.mjs';
import { run, runSideBySide } from './run.mjs';

browserInstallers().forEach(run);

// The tests often wait, and the other checks, which cannot time out, fill the gaps.
await runSideBySide(
  'npm run build && npm run test:unit && npm run test:browser',
  'npm run format:check && npm run typecheck && npm run lint',
  'npm run test:bundles',
);
