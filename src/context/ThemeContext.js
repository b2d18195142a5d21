import {createContext} from 'react';
import {useColorScheme} from 'react-native';
import {darkColors, lightColors} from '../theme/colors';
import {useRequiredContext} from './useRequiredContext';

const DARK_THEME = {isDark: true, colors: darkColors};
const LIGHT_THEME = {isDark: false, colors: lightColors};

const ThemeContext = createContext(null);
ThemeContext.displayName = 'ThemeContext';

/** `themeName` is 'dark', 'light' or 'system'. */
export const ThemeProvider = ({themeName, children}) => {
  const systemScheme = useColorScheme();
  const scheme = themeName === 'system' ? systemScheme : themeName;

  return (
    <ThemeContext value={scheme === 'light' ? LIGHT_THEME : DARK_THEME}>
      {children}
    </ThemeContext>
  );
};

export const useTheme = () => useRequiredContext(ThemeContext);
