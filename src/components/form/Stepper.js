import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/spacing';
import LiveText from '../LiveText';
import IconButton from '../IconButton';
import RowLabel from '../list/RowLabel';
import Row from '../Row';

const Stepper = ({
  label,
  value,
  minimum,
  maximum,
  step,
  formatValue,
  onChange,
}) => (
  <Row style={styles.row}>
    <RowLabel label={label} />
    <IconButton
      variant="raised"
      icon="minus"
      label={`Decrease ${label.toLowerCase()}`}
      disabled={value <= minimum}
      onPress={() => onChange(Math.max(minimum, value - step))}
    />
    <LiveText variant="monoBody" isCentered style={styles.value}>
      {formatValue(value)}
    </LiveText>
    <IconButton
      variant="raised"
      icon="plus"
      label={`Increase ${label.toLowerCase()}`}
      disabled={value >= maximum}
      onPress={() => onChange(Math.min(maximum, value + step))}
    />
  </Row>
);

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  value: {minWidth: 68},
});

export default Stepper;
