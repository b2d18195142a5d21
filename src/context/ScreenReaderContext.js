import {createContext, useContext} from 'react';

export const ScreenReaderContext = createContext(false);

export const useIsScreenReaderEnabled = () => useContext(ScreenReaderContext);
