import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

const ServicesContext = createContext(null);
ServicesContext.displayName = 'ServicesContext';

export const ServicesProvider = ({services, children}) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);

/** Returns the app's services and, on signed-in screens, the user's as well. */
export const useServices = () => useRequiredContext(ServicesContext);
