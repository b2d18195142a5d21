import {ScrollView, StyleSheet} from 'react-native';
import {readableColumn, spacing} from '../theme/spacing';

const ScrollContent = ({isForm = false, contentStyle, ...scrollViewProps}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[
      styles.content,
      isForm && styles.form,
      contentStyle,
    ]}
    {...scrollViewProps}
  />
);

const styles = StyleSheet.create({
  content: {
    ...readableColumn,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
  },
  form: {gap: spacing.lg},
});

export default ScrollContent;
