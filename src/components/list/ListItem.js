import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {radii} from '../../theme/spacing';

/** One row's slice of a card: the first and last rows round its corners. */
const ListItem = ({isFirst, isLast, children}) => {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    item: {
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  });

export default ListItem;
