import {StyleSheet} from 'react-native';
import moment from 'moment';
import AppText from '../../components/AppText';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import {useStyles} from '../../hooks/useStyles';
import {radii} from '../../theme/spacing';
import {FIXED_SIZE_FONT_SCALE} from '../../theme/typography';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

/** Chooses one of the next seven days by its offset from today. */
const DayStrip = ({currentTime, dayOffset, onChange}) => {
  const styles = useStyles(createStyles);
  return (
    <Row
      role="radiogroup"
      collapsable={false}
      aria-label="Day"
      style={styles.strip}>
      {DAY_OFFSETS.map(offset => {
        const day = moment(currentTime).add(offset, 'days');
        const isSelected = offset === dayOffset;
        const textProps = {
          tone: isSelected ? 'onAccentFill' : 'text',
          maxFontSizeMultiplier: FIXED_SIZE_FONT_SCALE,
        };
        return (
          <Touchable
            key={offset}
            role="radio"
            spokenLabel={day.format('dddd D MMMM')}
            aria-checked={isSelected}
            onPress={() => onChange(offset)}
            style={[styles.day, isSelected && styles.selectedDay]}>
            <AppText variant="caption" {...textProps}>
              {day.format('ddd')}
            </AppText>
            <AppText variant="bodyStrong" {...textProps}>
              {day.date()}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    strip: {gap: 3},
    day: {
      flex: 1,
      minHeight: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selectedDay: {
      borderColor: colors.accentFill,
      backgroundColor: colors.accentFill,
    },
  });

export default DayStrip;
