import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/** False only when the phone has no connection at all. The server may be unreachable either way. */
export function useIsOnline() {
  const { networkStatus } = useServices();
  const [isOnline, setIsOnline] = useState(() => readIsOnline(networkStatus));
  useEffect(() => networkStatus.subscribe(setIsOnline), [networkStatus]);
  return isOnline;
}

/** A new listener is called at once with the current state. */
function readIsOnline(networkStatus) {
  let isOnline = true;
  const unsubscribe = networkStatus.subscribe((value) => {
    isOnline = value;
  });
  unsubscribe();
  return isOnline;
}
