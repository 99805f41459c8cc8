import { useRef, useState } from 'react';

/** Runs an action, ignoring further calls until the promise that it returned has settled. */
export function useSingleFlight(action: (() => unknown) | undefined): [run: () => void, running: boolean] {
  const [running, setRunning] = useState(false);
  // A second tap can arrive before the render that shows the first.
  const inFlight = useRef(false);

  function run(): void {
    if (inFlight.current) return;
    const result = action?.();
    if (typeof (result as PromiseLike<unknown> | undefined)?.then !== 'function') return;
    inFlight.current = true;
    setRunning(true);
    void Promise.resolve(result).finally(() => {
      inFlight.current = false;
      setRunning(false);
    });
  }

  return [run, running];
}
