import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '../hooks/useStyles';
import {sizes, spacing} from '../theme/spacing';
import {FIXED_SIZE_FONT_SCALE} from '../theme/typography';
import AppText from './AppText';
import Row from './Row';

/** The raised bar at the top of a screen. `children` sit at its end. */
const Header = ({title, leading, children}) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.sm,
  };

  return (
    <Row gap="xs" style={[styles.header, padding]}>
      <Row gap="md" style={styles.titleRow}>
        {leading}
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
          style={styles.title}>
          {title}
        </AppText>
      </Row>
      {children}
    </Row>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    header: {
      paddingBottom: spacing.sm,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    titleRow: {flex: 1, minHeight: sizes.touchTarget},
    title: {flex: 1},
  });

export default Header;
