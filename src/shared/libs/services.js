import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** What the entry handed in. docs/architecture.md lists each service and its methods. */
export const useServices = () => useContext(ServicesContext);
