import Banner from '../../../components/Banner';
import PasswordField from '../../../components/form/PasswordField';
import SubmitButton from '../../../components/form/SubmitButton';
import Sheet from '../../../components/Sheet';
import {useServices} from '../../../context/ServicesContext';
import {useAppForm} from '../../../hooks/useAppForm';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useObservable} from '../../../hooks/useObservable';
import {passwordConfirmationSchema} from '../../../utils/schemas';

const UnlockSheet = ({onClose}) => {
  const {account} = useServices();
  const form = useAppForm({
    schema: passwordConfirmationSchema,
    defaultValues: {password: ''},
    onSubmit: values => account.unlockSecrets(values).then(onClose),
  });

  return (
    <Sheet title="Unlock network logins" onClose={onClose}>
      <PasswordField
        control={form.control}
        name="password"
        label="Overlink password"
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label="Unlock" />
    </Sheet>
  );
};

/** Offers to unlock the saved secrets while this device lacks their key. */
const UnlockBanner = () => {
  const {credentials, isKeyringAvailable} = useServices();
  const {isLocked} = useObservable(credentials.state);
  const hasKeyring = useObservable(isKeyringAvailable);
  const sheet = useDisclosure();

  return (
    <>
      {!hasKeyring && (
        <Banner message="No system keyring was found, so your logins lock each time Overlink closes. Install or unlock one, such as GNOME Keyring or KWallet." />
      )}
      {isLocked && (
        <Banner
          icon="lock-outline"
          message="Your network logins are locked on this device."
          action={{label: 'Unlock', onPress: sheet.open}}
        />
      )}
      {sheet.isOpen && <UnlockSheet onClose={sheet.close} />}
    </>
  );
};

export default UnlockBanner;
