import { create } from 'zustand';

/** The latest share of each project since the app started: `{ progress }` or `{ error }`, by id. */
export const useShareAttempts = create(() => ({}));

export function setShareAttempt(projectId, attempt) {
  useShareAttempts.setState({ [projectId]: attempt });
}
