import {StyleSheet} from 'react-native';
import {radii, spacing} from '../../theme/spacing';
import Row from '../Row';
import Touchable from '../Touchable';

/** A row that is one control, with optional separate controls in `accessory`. */
const PressableRow = ({accessory, children, ...touchableProps}) => (
  <Row gap="xs" style={accessory && styles.rowWithAccessory}>
    <Touchable
      style={[styles.content, accessory && styles.contentWithAccessory]}
      {...touchableProps}>
      {children}
    </Touchable>
    {accessory}
  </Row>
);

const styles = StyleSheet.create({
  rowWithAccessory: {paddingRight: spacing.sm},
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    outlineOffset: -2,
  },
  contentWithAccessory: {paddingRight: spacing.xs},
});

export default PressableRow;
