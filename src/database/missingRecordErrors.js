import { DomainError } from '../domain/DomainError';

// Another screen, or an undo, can delete a record while a form or snackbar still holds its id.

export function createPartDeletedError(partId) {
  return new DomainError('stock.partDeleted', `part ${partId} does not exist`);
}

export function createProjectDeletedError(projectId) {
  return new DomainError('projects.projectDeleted', `project ${projectId} does not exist`);
}
