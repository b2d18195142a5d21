import {StyleSheet, View} from 'react-native';
import {useStyles} from '../hooks/useStyles';
import {readableColumn, spacing} from '../theme/spacing';

/** The buttons that stay below scrolling content. */
const Footer = ({children}) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.footer}>
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    footer: {borderTopWidth: 1, borderColor: colors.border},
    content: {
      ...readableColumn,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });

export default Footer;
