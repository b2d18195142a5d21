import {useNavigation} from '@react-navigation/native';
import LinkRow from '../../components/list/LinkRow';
import ListGroup from '../../components/list/ListGroup';
import SectionHeader from '../../components/SectionHeader';
import {useServices} from '../../context/ServicesContext';
import {useConnect} from '../../hooks/useConnect';
import {useObservable} from '../../hooks/useObservable';
import {Route} from '../../navigation/constants';
import FavoriteGrid from './FavoriteGrid';

const FavoriteTiles = () => {
  const connectTo = useConnect();
  const navigation = useNavigation();
  const favorites = useObservable(useServices().favorites.list);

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
      <FavoriteGrid favorites={favorites} onSelect={connectTo} />
    </>
  );
};

export default FavoriteTiles;
