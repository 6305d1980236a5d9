import { useEffect, useRef } from 'react';

/** `createSignal` gives each run of a task its own signal. Unmounting aborts the latest one. */
export function useAbortSignal() {
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abortSignal: () => controllerRef.current?.abort(),
  };
}
