import {StatusBar} from 'react-native';
import {ThemeProvider, useTheme} from '../context/ThemeContext';
import Column from './Column';

const Background = ({children, ...viewProps}) => {
  const {colors, isDark} = useTheme();
  return (
    <Column
      isFlexible
      collapsable={false}
      style={{backgroundColor: colors.background}}
      {...viewProps}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </Column>
  );
};

const ThemedRoot = ({themeName = 'dark', ...viewProps}) => (
  <ThemeProvider themeName={themeName}>
    <Background {...viewProps} />
  </ThemeProvider>
);

export default ThemedRoot;
