import { createContext, useContext, useEffect, useId, useState } from 'react';

// A stepper's owner only ever receives valid numbers, so it cannot tell that the typed text is
// invalid. This tells the main button of the same screen or sheet, which then refuses to act.

const InputErrorContext = createContext(new Map());

export function InputErrorScope({ children }) {
  const [messagesByInputId] = useState(() => new Map());
  return <InputErrorContext value={messagesByInputId}>{children}</InputErrorContext>;
}

/** Reports an input's error to its scope for as long as `message` is not null. */
export function useReportInputError(message) {
  const messagesByInputId = useContext(InputErrorContext);
  const inputId = useId();

  useEffect(() => {
    if (message === null) return undefined;
    messagesByInputId.set(inputId, message);
    return () => messagesByInputId.delete(inputId);
  }, [messagesByInputId, inputId, message]);
}

/** Returns a function that gives the first error message in the scope, or undefined. */
export function useGetInputError() {
  const messagesByInputId = useContext(InputErrorContext);
  return () => [...messagesByInputId.values()][0];
}
