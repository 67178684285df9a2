import { useRef, useState } from 'react';
import { type RequestError, toRequestError } from './requestError';

type TaskRunner = {
  runTask: (name: string, task: () => unknown) => void;
  runningTaskName: string | null;
  error: RequestError | null;
};

/** Runs one user action at a time, and holds its progress and its error. */
export function useTaskRunner(): TaskRunner {
  const [state, setState] = useState<Omit<TaskRunner, 'runTask'>>({ runningTaskName: null, error: null });
  // State updates too late to stop a second tap within the same frame.
  const isRunning = useRef(false);

  async function runExclusively(name: string, task: () => unknown): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ runningTaskName: name, error: null });
    try {
      await task();
      setState({ runningTaskName: null, error: null });
    } catch (error) {
      setState({ runningTaskName: null, error: toRequestError(error) });
    } finally {
      isRunning.current = false;
    }
  }

  return { ...state, runTask: (name, task) => void runExclusively(name, task) };
}
