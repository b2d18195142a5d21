import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import SecondaryText from '../../components/SecondaryText';
import Touchable from '../../components/Touchable';
import {useServices} from '../../context/ServicesContext';
import {useObservable} from '../../hooks/useObservable';
import {useStyles} from '../../hooks/useStyles';
import {Route} from '../../navigation/constants';
import {spacing} from '../../theme/spacing';
import {FIXED_SIZE_FONT_SCALE} from '../../theme/typography';
import {formatInteger} from '../../utils/formatText';

const Figure = ({label, value, tone}) => (
  <>
    <AppText
      variant="monoTitle"
      tone={tone}
      numberOfLines={1}
      adjustsFontSizeToFit>
      {formatInteger(value)}
    </AppText>
    <SecondaryText maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}>
      {label}
    </SecondaryText>
  </>
);

const LogbookTotals = ({totals}) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const earnedCount = useObservable(useServices().awards.list).filter(
    ({earnedAt}) => earnedAt,
  ).length;
  const figures = {
    Contacts: totals.contactCount,
    Countries: totals.countryCount,
    Grids: totals.gridCount,
  };

  return (
    <Card style={styles.card}>
      {Object.entries(figures).map(([label, value]) => (
        <View key={label} accessible style={[styles.cell, styles.dividedCell]}>
          <Figure label={label} value={value} />
        </View>
      ))}
      <Touchable
        aria-label={`${earnedCount} awards earned`}
        onPress={() => navigation.navigate(Route.AWARDS)}
        style={styles.cell}>
        <Figure label="Awards ›" value={earnedCount} tone="warning" />
      </Touchable>
    </Card>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      gap: 0,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
    },
    cell: {flex: 1, alignItems: 'center'},
    dividedCell: {borderRightWidth: 1, borderColor: colors.border},
  });

export default LogbookTotals;
