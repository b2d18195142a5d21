import {StyleSheet} from 'react-native';
import IconButton from '../../components/IconButton';
import TargetSummary from '../../components/connection/TargetSummary';
import Touchable from '../../components/Touchable';
import {useConnect} from '../../hooks/useConnect';
import {getSpokenTarget} from '../../messages/targetMessages';
import {radii} from '../../theme/spacing';

const FavoriteRow = ({
  favorite,
  index,
  rowCount,
  isRemoving,
  onMove,
  onRemove,
}) => {
  const connectTo = useConnect();
  const moves = [
    {name: 'up', label: 'Move up', icon: 'chevron-up', toIndex: index - 1},
    {
      name: 'down',
      label: 'Move down',
      icon: 'chevron-down',
      toIndex: index + 1,
    },
  ];
  const isPossible = ({toIndex}) => toIndex >= 0 && toIndex < rowCount;
  const handleAction = ({nativeEvent}) =>
    onMove(moves.find(({name}) => name === nativeEvent.actionName).toIndex);

  return (
    <>
      <Touchable
        aria-label={`Connect to ${getSpokenTarget(favorite)}`}
        accessibilityActions={moves
          .filter(isPossible)
          .map(({name, label}) => ({name, label}))}
        onAccessibilityAction={handleAction}
        onPress={() => connectTo(favorite)}
        style={styles.summary}>
        <TargetSummary target={favorite} />
      </Touchable>
      {isRemoving ? (
        <IconButton
          icon="minus-circle-outline"
          tone="error"
          label={`Remove ${favorite.name}`}
          onPress={onRemove}
        />
      ) : (
        moves.map(move => (
          <IconButton
            key={move.name}
            icon={move.icon}
            label={`Move ${favorite.name} ${move.name}`}
            disabled={!isPossible(move)}
            onPress={() => onMove(move.toIndex)}
          />
        ))
      )}
    </>
  );
};

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRadius: radii.control,
  },
});

export default FavoriteRow;
