import {useNavigation} from '@react-navigation/native';
import ChoiceSheet from '../../components/ChoiceSheet';
import LinkRow from '../../components/list/LinkRow';
import ListGroup from '../../components/list/ListGroup';
import SectionHeader from '../../components/SectionHeader';
import ShortcutSheet from '../../components/ShortcutSheet';
import {useServices} from '../../context/ServicesContext';
import {useAccount} from '../../hooks/useAccount';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useObservable} from '../../hooks/useObservable';
import {useSettings} from '../../hooks/useSettings';
import {Route} from '../../navigation/constants';
import {ReportStatus, SecretName} from '../../services/constants';
import {formatCount} from '../../utils/formatText';

const THEME_OPTIONS = [
  {value: 'dark', label: 'Dark', icon: 'weather-night'},
  {value: 'light', label: 'Light', icon: 'white-balance-sunny'},
  {value: 'system', label: 'System', icon: 'theme-light-dark'},
];

const AppSection = () => {
  const navigation = useNavigation();
  const {reports, credentials, desktopWindow} = useServices();
  const {user} = useAccount();
  const [{theme}, updateSettings] = useSettings();
  const hasQrzKey =
    SecretName.QRZ_KEY in useObservable(credentials.state).secrets;
  const replyCount = useObservable(reports.list).filter(
    ({status}) => status === ReportStatus.ANSWERED,
  ).length;
  const themeSheet = useDisclosure();
  const shortcutSheet = useDisclosure();

  return (
    <>
      <SectionHeader title="App" />
      <ListGroup>
        <LinkRow
          icon="theme-light-dark"
          label="Theme"
          value={THEME_OPTIONS.find(({value}) => value === theme).label}
          onPress={themeSheet.open}
        />
        <LinkRow
          icon="cloud-upload-outline"
          label="QRZ Logbook"
          value={hasQrzKey ? 'Ready' : 'No key'}
          valueTone={hasQrzKey ? 'receive' : undefined}
          onPress={() => navigation.navigate(Route.QRZ)}
        />
        {desktopWindow && (
          <LinkRow
            icon="keyboard-outline"
            label="Keyboard shortcuts"
            onPress={shortcutSheet.open}
          />
        )}
        <LinkRow
          icon="bug-outline"
          label="Report a bug"
          value={
            replyCount > 0 ? formatCount(replyCount, 'reply', 'replies') : null
          }
          valueTone="accent"
          onPress={() => navigation.navigate(Route.BUG_REPORT)}
        />
        {user.isMaintainer && (
          <LinkRow
            icon="inbox-outline"
            label="Reports inbox"
            onPress={() => navigation.navigate(Route.REPORT_INBOX)}
          />
        )}
        <LinkRow
          icon="information-outline"
          label="About and credits"
          onPress={() => navigation.navigate(Route.ABOUT)}
        />
      </ListGroup>
      {themeSheet.isOpen && (
        <ChoiceSheet
          title="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={value => updateSettings({theme: value})}
          onClose={themeSheet.close}
        />
      )}
      {shortcutSheet.isOpen && <ShortcutSheet onClose={shortcutSheet.close} />}
    </>
  );
};

export default AppSection;
