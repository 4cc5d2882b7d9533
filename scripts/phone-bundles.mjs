// Compiling for Hermes catches the imports and the syntax that only a browser accepts.
import { availableParallelism } from 'node:os';
import { run } from './run.mjs';

// On Linux the compiler exists only for x64.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';
if (!canCompile)
  console.warn('No Hermes compiler for this processor: the bundles are made, but not compiled.');

run(
  `npx expo export --platform ios --platform android --max-workers ${Math.min(4, availableParallelism())} --output-dir .cache/phone-bundles ${canCompile ? '' : '--no-bytecode --no-minify'}`,
);
