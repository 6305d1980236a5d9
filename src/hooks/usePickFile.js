import { useTask } from './useLocalData';

/** Resolves to `{ uri, name }`, or to null when the user cancels. */
export function usePickFile(options) {
  return useTask(({ documentPicker }) => documentPicker.pickFile(), options);
}
