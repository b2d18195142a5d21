import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import IconButton from '../../components/IconButton';
import ListGroup from '../../components/list/ListGroup';
import PressableRow from '../../components/list/PressableRow';
import FavoriteButton from '../../components/connection/FavoriteButton';
import TargetSummary from '../../components/connection/TargetSummary';
import {useServices} from '../../context/ServicesContext';
import {getSpokenTarget} from '../../messages/targetMessages';
import {Route} from '../../navigation/constants';
import {selectConnection} from '../../store/connectionSlice';
import {joinSpokenParts} from '../../utils/formatText';

const selectIsFullDuplex = state => selectConnection(state).isFullDuplex;

const TargetCard = ({target}) => {
  const navigation = useNavigation();
  const {radio} = useServices();
  const duplexText = useSelector(selectIsFullDuplex) && 'full duplex';

  return (
    <ListGroup>
      <PressableRow
        aria-label={joinSpokenParts(
          `Details of ${getSpokenTarget(target)}`,
          duplexText,
        )}
        onPress={() => navigation.navigate(Route.TARGET_DETAILS, {row: target})}
        accessory={
          <>
            <FavoriteButton target={target} />
            <IconButton
              variant="raised"
              icon="link-variant-off"
              tone="error"
              label="Disconnect"
              onPress={radio.disconnect}
            />
          </>
        }>
        <TargetSummary
          target={target}
          titleVariant="heading"
          suffix={duplexText}
        />
      </PressableRow>
    </ListGroup>
  );
};

export default TargetCard;
