import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import PasswordField from '../../components/form/PasswordField';
import SubmitButton from '../../components/form/SubmitButton';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useServices} from '../../context/ServicesContext';
import {useAdifExport} from '../../hooks/useAdifExport';
import {useAppForm} from '../../hooks/useAppForm';
import {useObservable} from '../../hooks/useObservable';
import {formatCount} from '../../utils/formatText';
import {passwordConfirmationSchema} from '../../utils/schemas';

const DeleteAccountScreen = () => {
  const {account, logbook, radio} = useServices();
  const {contactCount} = useObservable(logbook.state);
  const adifExport = useAdifExport();
  const form = useAppForm({
    schema: passwordConfirmationSchema,
    defaultValues: {password: ''},
    onSubmit: async values => {
      await radio.disconnect();
      await account.deleteAccount(values);
    },
  });

  return (
    <Screen title="Delete account">
      <ScrollContent isForm>
        <Card tone="error">
          <AppText variant="heading">This can’t be undone</AppText>
          <AppText tone="textSecondary">
            Your logbook, favorites, network logins, badges, reminders and this
            device’s recordings will be erased.
          </AppText>
        </Card>
        {contactCount > 0 && (
          <Button
            variant="secondary"
            icon="export-variant"
            label={`Export ${formatCount(contactCount, 'contact')} first`}
            isBusy={adifExport.isRunning}
            onPress={adifExport.start}
          />
        )}
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          hint="Enter your Overlink password to confirm."
          autoComplete="current-password"
        />
        <SubmitButton
          form={form}
          variant="destructive"
          label="Delete my account"
        />
      </ScrollContent>
    </Screen>
  );
};

export default DeleteAccountScreen;
