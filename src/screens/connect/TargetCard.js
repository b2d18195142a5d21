import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import IconButton from '../../components/IconButton';
import ListGroup from '../../components/list/ListGroup';
import PressableRow from '../../components/list/PressableRow';
import FavoriteButton from '../../components/connection/FavoriteButton';
import TargetSummary from '../../components/connection/TargetSummary';
import {useServices} from '../../context/ServicesContext';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import {getSpokenTarget} from '../../messages/targetMessages';
import {Route} from '../../navigation/constants';
import {selectConnection} from '../../store/connectionSlice';
import {joinSpokenParts} from '../../utils/formatText';
import SwitchTargetSheet from './SwitchTargetSheet';

const selectIsFullDuplex = state => selectConnection(state).isFullDuplex;

const TargetCard = ({target}) => {
  const navigation = useNavigation();
  const {radio} = useServices();
  const duplexText = useSelector(selectIsFullDuplex) && 'full duplex';
  const switchSheet = useDisclosure();
  // The wide layout already shows the favorites beside this card.
  const offersSwitch = !useIsWideLayout();
  const openDetails = () =>
    navigation.navigate(Route.TARGET_DETAILS, {row: target});

  return (
    <>
      <ListGroup>
        <PressableRow
          aria-label={joinSpokenParts(
            `${offersSwitch ? 'Switch from' : 'Details of'} ${getSpokenTarget(target)}`,
            duplexText,
          )}
          onPress={offersSwitch ? switchSheet.open : openDetails}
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
            titleIcon={offersSwitch && 'chevron-down'}
            suffix={duplexText}
          />
        </PressableRow>
      </ListGroup>
      {switchSheet.isOpen && (
        <SwitchTargetSheet target={target} onClose={switchSheet.close} />
      )}
    </>
  );
};

export default TargetCard;
