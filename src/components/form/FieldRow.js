import {Children} from 'react';
import {StyleSheet} from 'react-native';
import Column from '../Column';
import Row from '../Row';

/** Short fields side by side, at equal widths. */
const FieldRow = ({children}) => (
  <Row gap="md" style={styles.row}>
    {Children.map(children, child => (
      <Column isFlexible>{child}</Column>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
});

export default FieldRow;
