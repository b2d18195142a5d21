import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../components/AppText';
import NetworkBadge from '../../components/NetworkBadge';
import Touchable from '../../components/Touchable';
import {useStyles} from '../../hooks/useStyles';
import {getShortTargetId, getSpokenTarget} from '../../messages/targetMessages';
import {getTargetKey} from '../../radio/networks';
import {selectActiveTarget} from '../../store/connectionSlice';
import {radii, spacing} from '../../theme/spacing';

const FavoriteTile = ({favorite, isActive, onSelect}) => {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.cell}>
      <Touchable
        spokenLabel={`${isActive ? 'Connected' : 'Connect'} to ${getSpokenTarget(favorite)}`}
        onPress={() => onSelect(favorite)}
        style={[styles.tile, isActive && styles.activeTile]}>
        <View style={styles.badge}>
          <NetworkBadge networkId={favorite.network} />
        </View>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {favorite.name}
        </AppText>
        <AppText variant="monoSmall" tone="textSecondary" numberOfLines={1}>
          {getShortTargetId(favorite)}
        </AppText>
      </Touchable>
    </View>
  );
};

const FavoriteGrid = ({favorites, onSelect}) => {
  const styles = useStyles(createStyles);
  const activeTarget = useSelector(selectActiveTarget);
  const activeKey = activeTarget && getTargetKey(activeTarget);

  return (
    <View style={styles.grid}>
      {favorites.map(favorite => (
        <FavoriteTile
          key={favorite.id}
          favorite={favorite}
          isActive={getTargetKey(favorite) === activeKey}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
    cell: {width: '50%', padding: spacing.xs},
    tile: {
      flexGrow: 1,
      gap: 2,
      padding: 14,
      borderRadius: radii.tile,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      outlineOffset: -2,
    },
    activeTile: {borderColor: colors.receive},
    badge: {alignSelf: 'flex-start', marginBottom: 6},
  });

export default FavoriteGrid;
