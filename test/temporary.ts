import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';

/** It goes when the run ends. The space in its name checks that addresses are decoded where a plain path is needed. */
export const temporaryFolder = () => mkdtempSync(join(process.env.TEST_FOLDER!, 'doll journal '));
