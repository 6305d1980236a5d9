import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/** False only when the phone has no connection at all. The server may be unreachable either way. */
export function useIsOnline() {
  const { networkStatus } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => networkStatus.subscribe(setIsOnline), [networkStatus]);
  return isOnline;
}
