import { useRef, useState } from "react";

/**
 * Runs one long task at a time. `runTask(performTask, { label, describeError })` passes
 * `reportProgress(fraction)` to `performTask`; awaiting it lets the screen render and handle input.
 */
export function useTask() {
  // State is stale during a second press in the same frame.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runTask(performTask, { label, describeError }) {
    if (isLocked.current) return;

    function reportProgress(fraction) {
      setProgress({ label, fraction });
      return new Promise((resolve) => setTimeout(resolve, 0));
    }

    isLocked.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await performTask(reportProgress);
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      isLocked.current = false;
      setIsRunning(false);
      setProgress(null);
    }
  }

  return { isRunning, progress, errorMessage, runTask, clearError: () => setErrorMessage(null) };
}
