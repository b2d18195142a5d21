import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';

const StatusDot = ({tone}) => (
  <View style={[styles.dot, {backgroundColor: useTheme().colors[tone]}]} />
);

const styles = StyleSheet.create({
  dot: {width: 8, height: 8, borderRadius: 4},
});

export default StatusDot;
