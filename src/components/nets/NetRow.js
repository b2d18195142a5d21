import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {getSpokenTarget} from '../../messages/targetMessages';
import {Route} from '../../navigation/constants';
import {joinSpokenParts} from '../../utils/formatText';
import {formatLocalTime} from '../../utils/formatTime';
import AppText from '../AppText';
import Column from '../Column';
import PressableRow from '../list/PressableRow';
import TargetSummary from '../connection/TargetSummary';
import SecondaryText from '../SecondaryText';
import ReminderButton from './ReminderButton';

const NetRow = ({
  occurrence: {net, startsAt},
  showsWeekday = false,
  ...rowProps
}) => {
  const navigation = useNavigation();
  return (
    <PressableRow
      spokenLabel={joinSpokenParts(
        getSpokenTarget(net),
        moment(startsAt).format('dddd HH:mm'),
      )}
      onPress={() => navigation.navigate(Route.NET_DETAILS, {netId: net.id})}
      accessory={<ReminderButton net={net} />}
      {...rowProps}>
      <Column>
        {showsWeekday && (
          <SecondaryText>{moment(startsAt).format('ddd')}</SecondaryText>
        )}
        <AppText variant="monoBody">{formatLocalTime(startsAt)}</AppText>
      </Column>
      <TargetSummary target={net} titleLineCount={2} />
    </PressableRow>
  );
};

export default NetRow;
