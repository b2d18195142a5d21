import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useObservable} from '../../hooks/useObservable';
import {useOpenTab} from '../../hooks/useOpenTab';
import {Route} from '../../navigation/constants';
import DraggableRow from './DraggableRow';
import FavoriteRow from './FavoriteRow';

const ROW_TEXT_HEIGHT = 44;
const ROW_SPACING_HEIGHT = 34;

const FavoritesScreen = () => {
  const {favorites, announcer} = useServices();
  const list = useObservable(favorites.list);
  const openTab = useOpenTab();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isRemoving, setIsRemoving] = useState(false);
  const drag = useSharedValue(null);
  const rowPitch =
    ROW_TEXT_HEIGHT * useWindowDimensions().fontScale + ROW_SPACING_HEIGHT;

  const handleMove = (favorite, toIndex) => {
    favorites.move(favorite.id, toIndex).catch(showError);
    announcer.announceToScreenReader(
      `${favorite.name}, position ${toIndex + 1} of ${list.length}`,
    );
  };

  const restoreFavorite = async (favorite, index) => {
    await favorites.add(favorite);
    await favorites.move(favorites.list.getValue().at(-1).id, index);
  };

  const handleRemove = (favorite, index) => {
    favorites.remove(favorite).catch(showError);
    showToast({
      topic: 'removedFavorite',
      message: `Removed ${favorite.name}`,
      action: {
        label: 'Undo',
        onPress: () => restoreFavorite(favorite, index).catch(showError),
      },
    });
  };

  if (list.length === 0) {
    return (
      <Screen title="Favorites">
        <EmptyState
          icon="star-outline"
          title="No favorites yet"
          message="Star a node, talkgroup or reflector to keep it one tap away.">
          <Button
            label="Browse directory"
            onPress={() => openTab(Route.DIRECTORY)}
          />
        </EmptyState>
      </Screen>
    );
  }

  const modeButton = (
    <IconButton
      icon={isRemoving ? 'check' : 'pencil-outline'}
      label={isRemoving ? 'Done removing' : 'Remove favorites'}
      onPress={() => setIsRemoving(!isRemoving)}
    />
  );

  return (
    <Screen title="Favorites" headerActions={modeButton}>
      <ScrollContent>
        <SecondaryText>
          Drag a handle or use the arrows. Tap to connect.
        </SecondaryText>
        <View style={{height: list.length * rowPitch}}>
          {list.map((favorite, index) => {
            const rowProps = {
              index,
              rowCount: list.length,
              onMove: toIndex => handleMove(favorite, toIndex),
            };
            return (
              <DraggableRow
                key={favorite.id}
                id={favorite.id}
                drag={drag}
                rowPitch={rowPitch}
                {...rowProps}>
                <FavoriteRow
                  favorite={favorite}
                  isRemoving={isRemoving}
                  onRemove={() => handleRemove(favorite, index)}
                  {...rowProps}
                />
              </DraggableRow>
            );
          })}
        </View>
      </ScrollContent>
    </Screen>
  );
};

export default FavoritesScreen;
