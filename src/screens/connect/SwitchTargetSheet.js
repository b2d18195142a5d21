import {useNavigation} from '@react-navigation/native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Sheet from '../../components/Sheet';
import {useServices} from '../../context/ServicesContext';
import {useConnect} from '../../hooks/useConnect';
import {useObservable} from '../../hooks/useObservable';
import {Route} from '../../navigation/constants';
import {getNetwork} from '../../radio/networks';
import FavoriteGrid from './FavoriteGrid';

/** Leads from the active target to a favorite, the directory or the target's own details. */
const SwitchTargetSheet = ({target, onClose}) => {
  const navigation = useNavigation();
  const connectTo = useConnect();
  const favorites = useObservable(useServices().favorites.list);

  const handleSelect = favorite => {
    onClose();
    connectTo(favorite);
  };
  const openRoute = (...route) => {
    onClose();
    navigation.navigate(...route);
  };
  const buttons = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={`About this ${getNetwork(target.network).targetNoun}`}
        onPress={() => openRoute(Route.TARGET_DETAILS, {row: target})}
      />
      <Button label="Directory" onPress={() => openRoute(Route.DIRECTORY)} />
    </ButtonRow>
  );

  return (
    <Sheet title="Switch to" footer={buttons} onClose={onClose}>
      {favorites.length > 0 ? (
        <FavoriteGrid favorites={favorites} onSelect={handleSelect} />
      ) : (
        <AppText tone="textSecondary">
          Star a node, talkgroup or reflector to keep it here.
        </AppText>
      )}
    </Sheet>
  );
};

export default SwitchTargetSheet;
