import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useServices} from '../../context/ServicesContext';
import {useAppForm} from '../../hooks/useAppForm';
import {passwordResetSchema} from '../../utils/schemas';

const ResetPasswordScreen = ({navigation, route}) => {
  const {account} = useServices();
  const form = useAppForm({
    schema: passwordResetSchema,
    defaultValues: {email: route.params.email},
    onSubmit: account.sendPasswordReset,
  });

  return (
    <Screen title="Reset password">
      {form.isFinished ? (
        <EmptyState
          icon="email-check-outline"
          title="Check your email"
          message={`If ${form.getValues('email').trim()} has an account, a link to choose a new password is on its way.`}>
          <Button label="Back to sign in" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <ScrollContent isForm>
          <AppText tone="textSecondary">
            We’ll email you a link to choose a new password.
          </AppText>
          <TextField
            control={form.control}
            name="email"
            label="Email"
            type="email"
            onSubmitEditing={form.submit}
          />
          <SubmitButton form={form} label="Send reset link" />
        </ScrollContent>
      )}
    </Screen>
  );
};

export default ResetPasswordScreen;
