import { createContext, use, useState, type ReactNode } from 'react';
import { FileTaskRunner, type RunFileTask } from './file-task-runner';

const FileTaskContext = createContext<RunFileTask | null>(null);

/** Shows the sheets of the running import or export above every screen. */
export function FileTaskProvider({ children }: { children: ReactNode }): ReactNode {
  const [sheet, setSheet] = useState<ReactNode>(null);
  const [runner] = useState(() => new FileTaskRunner(setSheet));
  return (
    <FileTaskContext value={runner.runTask}>
      {children}
      {sheet}
    </FileTaskContext>
  );
}

export function useFileTask(): RunFileTask {
  const runTask = use(FileTaskContext);
  if (!runTask) throw new Error('useFileTask was called outside a FileTaskProvider');
  return runTask;
}
