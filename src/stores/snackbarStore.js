import { create } from 'zustand';

export const useSnackbarStore = create(() => ({ snackbar: null, bottomInset: 0 }));

/** @param {{ label: string, onPress: () => void }} [action] */
export function showSnackbar(message, action) {
  useSnackbarStore.setState({ snackbar: { message, action } });
}

/** Keeps the snackbar above a panel of this height. 0 restores its usual position. */
export function setSnackbarInset(bottomInset) {
  useSnackbarStore.setState({ bottomInset });
}

export function hideSnackbar() {
  useSnackbarStore.setState({ snackbar: null });
}
