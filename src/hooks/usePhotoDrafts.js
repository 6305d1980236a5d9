import { useEffect, useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { deleteUnusedPhotos, storePhoto } from '../services/photos';
import { useTask } from './useLocalData';

/**
 * Takes or picks photos for a form and stores them at once. When the form unmounts, the files that
 * no row uses are deleted: unsaved drafts, and those of `initialPhotoPaths` that were replaced.
 *
 * @param {(string | null)[]} initialPhotoPaths
 */
export function usePhotoDrafts(initialPhotoPaths) {
  const services = useServices();
  const photoPathsRef = useRef([...initialPhotoPaths]);
  const [deniedSource, setDeniedSource] = useState(null);

  useEffect(() => {
    const photoPaths = photoPathsRef.current;
    return () => void deleteUnusedPhotos(services, photoPaths);
  }, [services]);

  const task = useTask(async ({ photoPicker }, { source, limit, onAdd }) => {
    const { status, uris } =
      source === 'camera' ? await photoPicker.takePhoto() : await photoPicker.pickPhotos({ limit });
    setDeniedSource(status === 'denied' ? source : null);
    for (const uri of uris.slice(0, limit)) {
      const photoPath = await storePhoto(services, uri);
      photoPathsRef.current.push(photoPath);
      onAdd(photoPath);
    }
  });

  return {
    /** `source` is 'camera' or 'library'. `onAdd` gets the path of each photo once it is stored. */
    addPhotos: ({ source, limit = 1, onAdd }) => task.mutate({ source, limit, onAdd }),
    pendingSource: task.isPending ? task.variables.source : null,
    deniedSource,
  };
}
