import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Logo from '../../components/Logo';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {useStyles} from '../../hooks/useStyles';
import {radii, spacing} from '../../theme/spacing';

const RINGS = [
  {width: 140, height: 140, opacity: 0.34},
  {width: 220, height: 220, opacity: 0.26},
  {width: 300, height: 300, opacity: 0.18},
  {width: 380, height: 380, opacity: 0.12},
  {width: 460, height: 460, opacity: 0.06},
];

const Hero = ({title, message, children}) => {
  const styles = useStyles(createStyles);
  const isShortWindow = useIsShortWindow();

  return (
    <Column gap="sm" style={styles.hero}>
      <View style={styles.logo}>
        {RINGS.map(ring => (
          <View key={ring.width} style={[styles.ring, ring]} />
        ))}
        <Logo size={isShortWindow ? 64 : 88} />
      </View>
      <AppText role="heading" variant="display" isCentered>
        {title}
      </AppText>
      <AppText tone="textSecondary" isCentered>
        {message}
      </AppText>
      {children}
    </Column>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    hero: {alignItems: 'center'},
    logo: {
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.md,
    },
    ring: {
      position: 'absolute',
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.accentFill,
      pointerEvents: 'none',
    },
  });

export default Hero;
