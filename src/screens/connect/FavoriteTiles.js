import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import AppText from '../../components/AppText';
import LinkRow from '../../components/list/LinkRow';
import ListGroup from '../../components/list/ListGroup';
import NetworkBadge from '../../components/NetworkBadge';
import SectionHeader from '../../components/SectionHeader';
import Touchable from '../../components/Touchable';
import {useServices} from '../../context/ServicesContext';
import {useObservable} from '../../hooks/useObservable';
import {useStyles} from '../../hooks/useStyles';
import {getShortTargetId, getSpokenTarget} from '../../messages/targetMessages';
import {Route} from '../../navigation/constants';
import {getTargetKey} from '../../radio/networks';
import {selectActiveTarget} from '../../store/connectionSlice';
import {radii, spacing} from '../../theme/spacing';

const FavoriteTile = ({favorite, isActive}) => {
  const styles = useStyles(createStyles);
  const {radio} = useServices();

  return (
    <View style={styles.cell}>
      <Touchable
        spokenLabel={`${isActive ? 'Connected' : 'Connect'} to ${getSpokenTarget(favorite)}`}
        onPress={() => radio.connect(favorite)}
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

const FavoriteTiles = () => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const favorites = useObservable(useServices().favorites.list);
  const activeTarget = useSelector(selectActiveTarget);
  const activeKey = activeTarget && getTargetKey(activeTarget);

  if (favorites.length === 0) {
    return (
      <>
        <SectionHeader title="Favorites" />
        <ListGroup>
          <LinkRow
            icon="star-outline"
            label="No favorites yet"
            description="Star a node, talkgroup or reflector to keep it one tap away."
            onPress={() => navigation.navigate(Route.DIRECTORY)}
          />
        </ListGroup>
      </>
    );
  }

  return (
    <>
      <SectionHeader
        title="Favorites"
        action={{
          label: 'Reorder',
          'aria-label': 'Reorder favorites',
          onPress: () => navigation.navigate(Route.FAVORITES),
        }}
      />
      <View style={styles.grid}>
        {favorites.map(favorite => (
          <FavoriteTile
            key={favorite.id}
            favorite={favorite}
            isActive={getTargetKey(favorite) === activeKey}
          />
        ))}
      </View>
    </>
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

export default FavoriteTiles;
