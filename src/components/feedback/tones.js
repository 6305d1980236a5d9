/** The theme roles of each tone. */
export const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  warning: { background: 'primaryContainer', foreground: 'link' },
  error: { background: 'errorContainer', foreground: 'error' },
  success: { background: 'successContainer', foreground: 'success' },
};
