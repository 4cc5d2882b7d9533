import { readSmallFile, writeSmallFile } from './small-files';

const FILE = 'log';
export const MAX_LOG_LINES = 20;

// A message can quote a name, a note or an amount. So only these fixed phrases are taken from it.
const KNOWN_CAUSES =
  /disk is full|disk I\/O error|no space left|malformed|not a database|database is locked|unable to open database|constraint failed|no such (table|column|file)|permission|timed out|failed to fetch/i;
const CODE_PLACE = /[\w-]+\.(js|bundle|jsbundle):\d+:\d+/;
const BUILD_HASH = /-[\da-f]{32}/;

function describe(error: unknown): string {
  if (typeof error !== 'object' || !error || !('stack' in error)) return typeof error;
  const { name, message, stack, code } = error as Error & { code?: unknown };
  const nativeCode = /^ERR_[A-Z_]+$/.exec(String(code))?.[0];
  const place = CODE_PLACE.exec(stack?.replace(message, '') ?? '')?.[0].replace(BUILD_HASH, '');
  return [name, nativeCode, KNOWN_CAUSES.exec(message)?.[0], place].filter(Boolean).join(', ');
}

/** The latest errors, one to a line, the oldest first. */
export function readLog(): string {
  try {
    return readSmallFile(FILE);
  } catch (error) {
    console.warn('reading the log', error);
    return '';
  }
}

/** Notes an error that the collector is not told of, or is told of in other words. `where` is fixed words. */
export function logError(where: string, error: unknown): void {
  console.warn(where, error);
  const entry = ` ${where}: ${describe(error)}`;
  // An error that repeats must not push the others out.
  const others = readLog()
    .split('\n')
    .filter((line) => line && !line.endsWith(entry));
  try {
    writeSmallFile(
      FILE,
      [...others, new Date().toISOString().slice(0, 19) + entry].slice(-MAX_LOG_LINES).join('\n'),
    );
  } catch (failure) {
    console.warn('writing the log', failure);
  }
}

/** For a `catch` after work that may fail without harm. */
export const logged =
  (where: string) =>
  (error: unknown): void =>
    logError(where, error);
