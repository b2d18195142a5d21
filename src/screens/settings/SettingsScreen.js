import {useNavigation} from '@react-navigation/native';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import ListGroup from '../../components/list/ListGroup';
import PressableRow from '../../components/list/PressableRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import SyncBanner from '../../components/SyncBanner';
import {useProfile} from '../../hooks/useAccount';
import {Route} from '../../navigation/constants';
import {
  joinParts,
  joinSpokenParts,
  spellCallsign,
} from '../../utils/formatText';
import AccountSection from './AccountSection';
import AppSection from './AppSection';
import LoginsSection from './logins/LoginsSection';
import TalkingSection from './TalkingSection';

const StationRow = () => {
  const navigation = useNavigation();
  const {callsign, licensed, gridSquare, dmrId} = useProfile();
  const summary = joinParts(
    licensed ? 'Licensed' : 'Listen only',
    gridSquare,
    dmrId && `DMR ID ${dmrId}`,
  );

  return (
    <ListGroup>
      <PressableRow
        spokenLabel={joinSpokenParts(
          'Callsign and licence',
          callsign && spellCallsign(callsign),
          summary,
        )}
        onPress={() => navigation.navigate(Route.STATION)}>
        <Column isFlexible>
          <AppText variant={callsign ? 'monoTitle' : 'heading'}>
            {callsign ?? 'Add your callsign'}
          </AppText>
          <SecondaryText>{summary}</SecondaryText>
        </Column>
        <Icon name="chevron-right" size={20} />
      </PressableRow>
    </ListGroup>
  );
};

const SettingsScreen = () => (
  <Screen title="Settings">
    <ScrollContent>
      <SyncBanner offlineMessage="You’re offline. Changes will sync later." />
      <StationRow />
      <LoginsSection />
      <TalkingSection />
      <AppSection />
      <AccountSection />
    </ScrollContent>
  </Screen>
);

export default SettingsScreen;
