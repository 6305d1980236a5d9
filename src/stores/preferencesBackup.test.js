import { selectBackupPreferences } from '../domain/backup/preferences';
import { usePreferences } from './preferencesStore';

// A new preference needs a schema in src/domain/backup/preferences.js.
test('every preference but the date of the last backup is backed up', () => {
  const { lastBackupAt, ...expectedPreferences } = usePreferences.getState();

  expect(selectBackupPreferences(usePreferences.getState())).toEqual(expectedPreferences);
});

test('an invalid preference is dropped, and the others are kept', () => {
  const preferences = { appearance: 'dark', partSort: { field: 'weight', isDescending: false } };

  expect(selectBackupPreferences(preferences)).toEqual({ appearance: 'dark' });
});
