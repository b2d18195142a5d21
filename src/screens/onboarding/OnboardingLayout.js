import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Column from '../../components/Column';
import {sizes, spacing} from '../../theme/spacing';

/** A `hero` that takes the free height, above a form. */
const OnboardingLayout = ({hero, children}) => {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.lg,
    paddingBottom: insets.bottom + spacing.lg,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}>
        <Column style={styles.hero}>{hero}</Column>
        <Column gap="md" style={styles.form}>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  hero: {
    flexGrow: 1,
    maxHeight: 440,
    maxWidth: sizes.formWidth,
    justifyContent: 'center',
  },
  form: {width: '100%', maxWidth: sizes.formWidth},
});

export default OnboardingLayout;
