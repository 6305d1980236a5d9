import { create } from 'zustand';

export const useSnackbarStore = create(() => ({ snackbar: null }));

/** @param {{ label: string, onPress: () => void }} [action] */
export function showSnackbar(message, action) {
  useSnackbarStore.setState({ snackbar: { message, action } });
}

export function hideSnackbar() {
  useSnackbarStore.setState({ snackbar: null });
}
