import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/spacing';
import AppText from '../AppText';
import Row from '../Row';
import ListGroup from './ListGroup';

/** Shows each entry of `details`, label to value, whose value is known. */
const DetailList = ({details}) => (
  <ListGroup>
    {Object.entries(details)
      .filter(([, value]) => value)
      .map(([label, value]) => (
        <Row key={label} accessible gap="lg" style={styles.row}>
          <AppText tone="textSecondary">{label}</AppText>
          <AppText selectable style={styles.value}>
            {value}
          </AppText>
        </Row>
      ))}
  </ListGroup>
);

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: 14},
  value: {flex: 1, textAlign: 'right'},
});

export default DetailList;
