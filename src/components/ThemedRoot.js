import {StatusBar} from 'react-native';
import {ThemeProvider, useTheme} from '../context/ThemeContext';
import Column from './Column';

const Background = ({children}) => {
  const {colors, isDark} = useTheme();
  return (
    <Column isFlexible style={{backgroundColor: colors.background}}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </Column>
  );
};

const ThemedRoot = ({themeName = 'dark', children}) => (
  <ThemeProvider themeName={themeName}>
    <Background>{children}</Background>
  </ThemeProvider>
);

export default ThemedRoot;
