export const uploadedPhotosMigration = `
-- Where the library server stored a local photo, so that a retry or update does not send it again.
CREATE TABLE uploaded_photo (
  photo_path TEXT PRIMARY KEY,
  url TEXT NOT NULL
) STRICT, WITHOUT ROWID;
`;
