import { t } from '@lingui/core/macro';
import pLimit from 'p-limit';
import { Refusal } from '@/domain/refusal';
import { BETWEEN_DRAWS_MS, report, type TaskControl } from '@/journal/progress';
import { logError } from '@/platform/log';
import type { Task } from './state';

type Work<Result> = (control: TaskControl) => Promise<Result>;

export const loggedUnlessCancelled =
  (where: string, { signal }: TaskControl) =>
  (error: unknown): void => {
    if (signal?.aborted) throw error;
    logError(where, error);
  };

/** One piece of work at a time. What the collector asks for goes first: background work gives way, and starts again. */
export class Tasks {
  /** Of the work that is running. */
  signal: AbortSignal = new AbortController().signal;
  private readonly queue = pLimit(1);
  private background = new AbortController();
  private asked: Task['kind'] | null = null;

  constructor(private readonly show: (task: Task | null) => void) {}

  async inBackground(work: Work<void>): Promise<void> {
    const { signal } = this.background;
    try {
      await this.enqueue(work, { signal });
    } catch (error) {
      if (signal.aborted) return this.inBackground(work);
      logError('backing up in the background', error);
    }
  }

  /** Undefined if it is cancelled, or if the same task is running: a tap happens once. */
  async run<Result>(kind: Task['kind'], work: Work<Result>): Promise<Result | undefined> {
    if (this.asked === kind) return undefined;
    if (this.asked) throw new Refusal(t`Another backup task is still running. Try again when it is done.`);
    const controller = new AbortController();
    const { signal } = controller;
    let shownAt = 0;
    const onProgress = (fraction: number) => {
      if (fraction < 1 && Math.abs(Date.now() - shownAt) < BETWEEN_DRAWS_MS) return;
      shownAt = Date.now();
      this.show({ kind, percent: Math.round(fraction * 100), cancel: () => controller.abort() });
    };
    this.asked = kind;
    onProgress(0);
    const running = this.enqueue(work, { signal, onProgress });
    this.background.abort();
    this.background = new AbortController();
    try {
      return await running;
    } catch (error) {
      if (signal.aborted) return undefined;
      throw error;
    } finally {
      this.asked = null;
      this.show(null);
    }
  }

  private enqueue<Result>(
    work: Work<Result>,
    control: TaskControl & { signal: AbortSignal },
  ): Promise<Result> {
    return this.queue(() => {
      report(control, 0);
      this.signal = control.signal;
      return work(control);
    });
  }
}
