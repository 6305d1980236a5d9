export const backupMigration = `
-- Preferences live outside the database. A restore commits its own here, together with its rows,
-- so that an app killed before it has stored them does so at the next start.
CREATE TABLE pending_preferences (
  json TEXT NOT NULL
) STRICT;
`;
