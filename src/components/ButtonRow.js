import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import Row from './Row';

/** Buttons side by side, wrapping when their labels do not fit. */
const ButtonRow = ({children}) => (
  <Row style={styles.row}>
    {Children.map(
      children,
      child => child && <View style={styles.cell}>{child}</View>,
    )}
  </Row>
);

const styles = StyleSheet.create({
  row: {alignSelf: 'stretch', flexWrap: 'wrap'},
  cell: {flexGrow: 1, maxWidth: '100%'},
});

export default ButtonRow;
