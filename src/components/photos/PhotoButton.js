import { useState } from 'react';

import { Touchable } from '../controls/Touchable';
import { PhotoViewer } from './PhotoViewer';

/** Opens `photo`, `{ path }` or `{ uri }`, in the viewer. Children are its preview. */
export function PhotoButton({ photo, label, children }) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsViewerOpen(true)}>
        {children}
      </Touchable>
      {isViewerOpen && <PhotoViewer photos={[photo]} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}
