import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {radii, spacing} from '../../theme/spacing';
import Column from '../Column';
import ListGroup from './ListGroup';

const TITLE_WIDTHS = ['55%', '40%', '65%', '45%', '60%', '35%'];

const SkeletonRows = ({label, rowCount = TITLE_WIDTHS.length}) => {
  const styles = useStyles(createStyles);
  return (
    <ListGroup accessible role="progressbar" aria-label={label}>
      {TITLE_WIDTHS.slice(0, rowCount).map(width => (
        <Column key={width} gap="sm" style={styles.row}>
          <View style={[styles.line, {width}]} />
          <View style={[styles.line, styles.subtitle]} />
        </Column>
      ))}
    </ListGroup>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {padding: spacing.lg},
    line: {
      height: 12,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceRaised,
    },
    subtitle: {width: '28%', height: 9},
  });

export default SkeletonRows;
