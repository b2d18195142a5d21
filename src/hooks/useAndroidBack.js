import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useIsFocused} from '@react-navigation/native';

/** While the screen is focused, Android's Back calls `onBack` instead of navigating. */
export function useAndroidBack(onBack) {
  const isActive = useIsFocused() && Platform.OS === 'android';

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive, onBack]);
}
