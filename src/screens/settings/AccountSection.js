import {useNavigation} from '@react-navigation/native';
import ConfirmSheet from '../../components/ConfirmSheet';
import LinkRow from '../../components/list/LinkRow';
import ListGroup from '../../components/list/ListGroup';
import SectionHeader from '../../components/SectionHeader';
import {useServices} from '../../context/ServicesContext';
import {useAccount} from '../../hooks/useAccount';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useObservable} from '../../hooks/useObservable';
import {Route} from '../../navigation/constants';
import {formatCount} from '../../utils/formatText';

const SignOutSheet = ({onClose}) => {
  const {account, sync} = useServices();
  const {pendingCount} = useObservable(sync.status);
  const showError = useErrorToast();
  const message =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} will stay on this device and sync when you next sign in here.`
      : 'Your logbook and settings are backed up to your account. Recordings stay on this device.';

  return (
    <ConfirmSheet
      title="Sign out?"
      message={message}
      confirmLabel="Sign out"
      onConfirm={() => account.signOut().catch(showError)}
      onClose={onClose}
    />
  );
};

const AccountSection = () => {
  const navigation = useNavigation();
  const {user} = useAccount();
  const signOutSheet = useDisclosure();

  return (
    <>
      <SectionHeader title="Account" />
      <ListGroup>
        <LinkRow
          icon="lock-reset"
          label="Change password"
          onPress={() => navigation.navigate(Route.CHANGE_PASSWORD)}
        />
        <LinkRow
          icon="logout"
          label="Sign out"
          description={user.email}
          hasChevron={false}
          onPress={signOutSheet.open}
        />
        <LinkRow
          icon="delete-outline"
          label="Delete account"
          tone="error"
          onPress={() => navigation.navigate(Route.DELETE_ACCOUNT)}
        />
      </ListGroup>
      {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.close} />}
    </>
  );
};

export default AccountSection;
