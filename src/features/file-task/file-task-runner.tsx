import type { ReactNode } from 'react';
import type { ProgressListener } from '../../data/run-in-batches';
import { ProgressSheet } from './progress-sheet';

class TaskCancelledError extends Error {}

type RenderSheet<Answer> = (answer: (value: Answer) => void, cancel: () => void) => ReactNode;

/** What a task can show. If the player cancels, the listener throws or the promise rejects, which ends the task. */
export interface FileTask {
  /** Shows a progress sheet, and returns the listener that moves its bar. */
  showProgress(title: string): ProgressListener;
  /** Shows a sheet until it answers or cancels. */
  showSheet<Answer>(renderSheet: RenderSheet<Answer>): Promise<Answer>;
  hideSheet(): void;
}

/** Runs `work`, and `onError` if it fails. Does nothing while another task runs, so a double tap acts once. */
export type RunFileTask = (
  work: (task: FileTask) => Promise<unknown>,
  onError: (error: unknown, task: FileTask) => unknown,
) => void;

export class FileTaskRunner implements FileTask {
  private isRunning = false;

  constructor(private readonly setSheet: (sheet: ReactNode) => void) {}

  readonly runTask: RunFileTask = (work, onError) => {
    if (this.isRunning) return;
    this.isRunning = true;
    void work(this)
      .catch((error: unknown) => (error instanceof TaskCancelledError ? undefined : onError(error, this)))
      .finally(() => {
        this.isRunning = false;
        this.hideSheet();
      });
  };

  showProgress(title: string): ProgressListener {
    let isCancelled = false;
    const cancel = (): void => {
      isCancelled = true;
      this.hideSheet();
    };
    const onProgress: ProgressListener = (fraction) => {
      if (isCancelled) throw new TaskCancelledError(`Task "${title}" was cancelled at fraction ${fraction}`);
      this.setSheet(<ProgressSheet title={title} fraction={fraction} onCancel={cancel} />);
    };
    onProgress(0);
    return onProgress;
  }

  showSheet<Answer>(renderSheet: RenderSheet<Answer>): Promise<Answer> {
    return new Promise((resolve, reject) =>
      this.setSheet(renderSheet(resolve, () => reject(new TaskCancelledError('The sheet was dismissed')))),
    );
  }

  hideSheet(): void {
    this.setSheet(null);
  }
}
