const LOCAL_SHARE_FIELDS = {
  shareState: 'local',
  cloudId: null,
  cloudOwnerId: null,
  sharedAt: null,
  sharedContentHash: null,
};

/**
 * Whether another install shared a backed-up project.
 *
 * @param {{ ownerId: string, backupOwnerId: string | null }} installs The install that restores,
 *   and the one that made the backup. The latter owns a first share that never completed.
 */
export function isForeignShare(project, { ownerId, backupOwnerId }) {
  return project.shareState !== 'local' && (project.cloudOwnerId ?? backupOwnerId) !== ownerId;
}

/**
 * A backed-up project as the restoring install stores it.
 *
 * @param {object} [currentShare] The share fields of the same project on this phone. They win,
 *   because a restore does not take the library back to the time of the backup.
 */
export function resolveShareState(backedUpProject, installs, currentShare) {
  const project = {
    ...backedUpProject,
    ...(isForeignShare(backedUpProject, installs) && LOCAL_SHARE_FIELDS),
    ...currentShare,
  };
  // An upload that is still running sets the state again when it ends.
  return project.shareState === 'publishing' ? { ...project, shareState: 'failed' } : project;
}
