import {StyleSheet, View} from 'react-native';
import {useIsFocused} from '@react-navigation/native';

/** Keeps a mounted but inactive screen away from touch, keyboard and screen readers. */
const FocusBoundary = ({isActive = true, children}) => {
  const isInactive = !useIsFocused() || !isActive;
  return (
    <View
      inert={isInactive}
      aria-hidden={isInactive}
      collapsable={false}
      style={[styles.boundary, isInactive && styles.inactive]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  boundary: {flex: 1},
  inactive: {pointerEvents: 'none'},
});

export default FocusBoundary;
