import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The `services` prop of the app, plus the opened `database`. */
export function useServices() {
  return useContext(ServicesContext);
}
