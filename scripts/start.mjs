// One after the other: the server's own packages may not be installed until the build has run.
await import('./build.mjs');
await import('../bin/doll-journal.mjs');
