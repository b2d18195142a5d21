import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../context/ThemeContext';
import FocusBoundary from './FocusBoundary';

const Stack = createStackNavigator();
const DOCUMENT_TITLE = {enabled: false};

const renderScreenLayout = ({children}) => (
  <FocusBoundary>{children}</FocusBoundary>
);

/**
 * The app's one stack. `screens` maps route names to component loaders; the
 * first opens first. `layout` is React Navigation's optional wrapper.
 */
const StackNavigator = ({screens, layout}) => {
  const {colors, isDark} = useTheme();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        layout={layout}
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          // Under `display: 'none'` rows measure 0, and a list would render them all.
          detachPreviousScreen: false,
          ...(isMotionReduced && {animation: 'none'}),
        }}>
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  // Bounds the card's height, which lists need in order to virtualize.
  card: {flex: 1},
});

export default StackNavigator;
