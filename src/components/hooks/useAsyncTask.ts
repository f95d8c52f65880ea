import { useRef, useState } from 'react';

/** Runs one task at a time. A tap that comes while one is under way does nothing. */
export function useAsyncTask() {
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that shows the first.
  const isRunning = useRef(false);

  async function run(task: () => unknown): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await task();
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy };
}
