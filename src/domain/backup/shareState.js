const LOCAL_SHARE_FIELDS = {
  shareState: 'local',
  cloudId: null,
  cloudOwnerId: null,
  sharedAt: null,
  sharedContentHash: null,
};

/**
 * A backed-up project as the restoring install stores it.
 *
 * @param {{ ownerId: string, backupOwnerId: string | null }} installs The install that restores,
 *   and the one that made the backup. The latter owns a first share that never completed.
 */
export function resolveShareState(project, { ownerId, backupOwnerId }) {
  if (project.shareState === 'local') return project;
  if ((project.cloudOwnerId ?? backupOwnerId) !== ownerId) {
    return { ...project, ...LOCAL_SHARE_FIELDS };
  }
  // The upload that ran during the backup is not running now.
  return project.shareState === 'publishing' ? { ...project, shareState: 'failed' } : project;
}
