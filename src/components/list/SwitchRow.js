import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {radii} from '../../theme/spacing';
import {joinSpokenParts} from '../../utils/formatText';
import PressableRow from './PressableRow';
import RowLabel from './RowLabel';

/** The whole row is the switch, so that it is one large touch and focus target. */
const SwitchRow = ({icon, label, description, value, onChange}) => {
  const styles = useStyles(createStyles);
  return (
    <PressableRow
      role="switch"
      aria-label={joinSpokenParts(label, description)}
      aria-checked={value}
      onPress={() => onChange(!value)}>
      <RowLabel icon={icon} label={label} description={description} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </PressableRow>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    track: {
      width: 46,
      padding: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    trackOn: {alignItems: 'flex-end', backgroundColor: colors.accentFill},
    thumb: {
      width: 22,
      height: 22,
      borderRadius: radii.pill,
      backgroundColor: colors.textSecondary,
    },
    thumbOn: {backgroundColor: colors.onAccentFill},
  });

export default SwitchRow;
