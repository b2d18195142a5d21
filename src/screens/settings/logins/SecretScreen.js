import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import DeleteButton from '../../../components/DeleteButton';
import FormScreen from '../../../components/form/FormScreen';
import PasswordField from '../../../components/form/PasswordField';
import {useServices} from '../../../context/ServicesContext';
import {useAppForm} from '../../../hooks/useAppForm';
import {useObservable} from '../../../hooks/useObservable';
import {credentialSchema} from '../../../utils/schemas';
import UnlockBanner from './UnlockBanner';
import {useSavedSecret} from './useSavedSecret';

/** Edits the secret `secretName`. `children` are further settings below it. */
const SecretScreen = ({title, secretName, label, help, children}) => {
  const {credentials} = useServices();
  const {secrets, unreadableNames} = useObservable(credentials.state);
  const savedSecret = secrets[secretName];
  const form = useAppForm({
    schema: credentialSchema,
    defaultValues: {secret: savedSecret ?? ''},
    onSubmit: ({secret}) => credentials.setSecret(secretName, secret),
  });
  useSavedSecret(form, savedSecret);

  const deleteButton = savedSecret && (
    <DeleteButton
      label={`Remove ${title} login`}
      message="It will be removed from all your devices."
      onConfirm={() =>
        form.finishWith(() => credentials.removeSecret(secretName))
      }
    />
  );

  return (
    <FormScreen title={title} form={form} headerActions={deleteButton}>
      <UnlockBanner />
      {unreadableNames.includes(secretName) && (
        <Banner message="Your Overlink password was reset, so enter this again." />
      )}
      <AppText tone="textSecondary">{help}</AppText>
      <PasswordField
        control={form.control}
        name="secret"
        label={label}
        hint="Encrypted on this device before it syncs to your others."
        onSubmitEditing={form.submit}
      />
      {children}
    </FormScreen>
  );
};

export default SecretScreen;
