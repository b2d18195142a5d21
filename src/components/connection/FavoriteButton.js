import {useSyncExternalStore} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useErrorToast} from '../../hooks/useErrorToast';
import {getNetwork} from '../../radio/networks';
import IconButton from '../IconButton';

const FavoriteButton = ({target}) => {
  const {favorites} = useServices();
  const showError = useErrorToast();
  const isFavorite = useSyncExternalStore(favorites.list.subscribe, () =>
    favorites.has(target),
  );
  // Such a favorite could never connect.
  const lacksServer =
    getNetwork(target.network).requiresServer && !target.server;

  return (
    <IconButton
      disabled={lacksServer && !isFavorite}
      icon={isFavorite ? 'star' : 'star-outline'}
      tone={isFavorite ? 'warning' : 'textSecondary'}
      label={
        isFavorite
          ? `Remove ${target.name} from favorites`
          : `Add ${target.name} to favorites`
      }
      onPress={() => favorites.toggle(target).catch(showError)}
    />
  );
};

export default FavoriteButton;
