import {StyleSheet} from 'react-native';
import {spacing} from '../theme/spacing';
import AppText from './AppText';
import Row from './Row';
import TextButton from './TextButton';

/** `action` is the props of an optional text button at the end of the line. */
const SectionHeader = ({title, action}) => (
  <Row style={styles.header}>
    <AppText
      role="heading"
      aria-level={2}
      variant="sectionLabel"
      tone="textSecondary"
      style={styles.title}>
      {title}
    </AppText>
    {action && <TextButton {...action} style={styles.action} />}
  </Row>
);

const styles = StyleSheet.create({
  header: {minHeight: 20, marginTop: spacing.xs},
  title: {flex: 1},
  // The touch target overlaps the gaps around the line.
  action: {marginVertical: -spacing.md},
});

export default SectionHeader;
