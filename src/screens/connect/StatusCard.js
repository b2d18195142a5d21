import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import SecondaryText from '../../components/SecondaryText';
import {useStyles} from '../../hooks/useStyles';
import {radii, spacing} from '../../theme/spacing';

/** Says why nothing is connected. `children` are its buttons. */
const StatusCard = ({icon, tone, title, subtitle, message, children}) => {
  const styles = useStyles(createStyles);
  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.disc}>
        <Icon name={icon} size={28} tone={tone} />
      </View>
      <AppText role="heading" aria-level={2} variant="heading" isCentered>
        {title}
      </AppText>
      {subtitle && (
        <AppText variant="secondaryStrong" isCentered>
          {subtitle}
        </AppText>
      )}
      <SecondaryText isCentered style={styles.message}>
        {message}
      </SecondaryText>
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    card: {alignItems: 'center', gap: spacing.xs, padding: spacing.md},
    disc: {
      marginVertical: spacing.xs,
      padding: 14,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceRaised,
    },
    message: {marginBottom: spacing.md},
  });

export default StatusCard;
