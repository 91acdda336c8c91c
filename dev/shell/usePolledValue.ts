import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 1500;

/** Calls `load` repeatedly. Keeps the last value while `load` fails. */
export function usePolledValue<Value>(load: () => Promise<Value>) {
  const [value, setValue] = useState<Value>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    async function poll() {
      try {
        setValue(await load());
        setHasFailed(false);
      } catch {
        setHasFailed(true);
      }
    }
    void poll();
    const interval = setInterval(poll, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [load]);

  return { value, hasFailed };
}
