import AppText from '../../components/AppText';
import PasswordField from '../../components/form/PasswordField';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useServices} from '../../context/ServicesContext';
import {useAppForm} from '../../hooks/useAppForm';
import {createAccountSchema} from '../../utils/schemas';

const CreateAccountScreen = ({route}) => {
  const {account} = useServices();
  const form = useAppForm({
    schema: createAccountSchema,
    defaultValues: {email: route.params.email, password: ''},
    onSubmit: account.createAccount,
  });

  return (
    <Screen title="Create an account">
      <ScrollContent isForm>
        <AppText tone="textSecondary">
          One account keeps your logbook, favorites and network logins the same
          on every device.
        </AppText>
        <TextField
          control={form.control}
          name="email"
          label="Email"
          type="email"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          hint="At least 8 characters. It also encrypts your network passwords."
          autoComplete="new-password"
          onSubmitEditing={form.submit}
        />
        <SubmitButton form={form} label="Create account" />
      </ScrollContent>
    </Screen>
  );
};

export default CreateAccountScreen;
