import pLimit from 'p-limit';
import { report, type TaskControl } from '@/journal/progress';

const JOBS_AT_ONCE = 4;

/** Runs a few at once, since each mostly waits for files. After a failure no more start, and none is left running. */
export async function runJobs(
  jobs: readonly (() => Promise<unknown>)[],
  control: TaskControl,
): Promise<void> {
  let done = 0;
  let failure: { error: unknown } | undefined;
  async function run(job: (typeof jobs)[number]) {
    if (failure) return;
    try {
      report(control, done / jobs.length);
      await job();
      done++;
    } catch (error) {
      failure ??= { error };
    }
  }
  const queue = pLimit(JOBS_AT_ONCE);
  await Promise.all(jobs.map((job) => queue(run, job)));
  if (failure) throw failure.error;
}
