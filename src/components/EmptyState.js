import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {useIsShortWindow} from '../hooks/useIsShortWindow';
import {getTint} from '../theme/colors';
import {radii, spacing} from '../theme/spacing';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';

/** Fills a screen that has nothing to list. `children` are its buttons. */
const EmptyState = ({icon, tone = 'accent', title, message, children}) => {
  const {colors} = useTheme();
  const hasRing = !useIsShortWindow();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {icon && (
        <View style={hasRing && [styles.ring, {borderColor: colors.border}]}>
          <View
            style={[
              styles.disc,
              hasRing && styles.largeDisc,
              {backgroundColor: getTint(colors[tone])},
            ]}>
            <Icon name={icon} size={hasRing ? 42 : 30} tone={tone} />
          </View>
        </View>
      )}
      <Column gap="xs" style={styles.column}>
        <AppText role="heading" aria-level={2} variant="subtitle" isCentered>
          {title}
        </AppText>
        <AppText tone="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
      <Column gap="sm" style={styles.column}>
        {children}
      </Column>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  ring: {padding: 19, borderRadius: radii.pill, borderWidth: 1},
  disc: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  largeDisc: {width: 92, height: 92},
  column: {width: '100%', maxWidth: 304},
});

export default EmptyState;
