import { create } from 'zustand';

export const useSnackbarStore = create(() => ({ snackbar: null, bottomInset: 0 }));

/** @param {{ label: string, onPress: () => void }} [action] */
export function showSnackbar(message, action) {
  useSnackbarStore.setState({ snackbar: { message, action } });
}

/** Moves the snackbar up by `height` points, or down when it is negative. */
export function addSnackbarInset(height) {
  useSnackbarStore.setState(({ bottomInset }) => ({ bottomInset: bottomInset + height }));
}

export function hideSnackbar() {
  useSnackbarStore.setState({ snackbar: null });
}
