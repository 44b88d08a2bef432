import { useRef, useState } from "react";

/** `runExclusive` ignores a task that is started while another is running. */
export function useExclusiveTask() {
  const [isBusy, setIsBusy] = useState(false);
  // A ref, because `isBusy` is stale for a second call in the same frame.
  const isRunningRef = useRef(false);

  async function runExclusive(task: () => Promise<unknown>) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, runExclusive };
}
