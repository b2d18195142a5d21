import FormScreen from '../../components/form/FormScreen';
import PasswordField from '../../components/form/PasswordField';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useAppForm} from '../../hooks/useAppForm';
import {passwordChangeSchema} from '../../utils/schemas';

const ChangePasswordScreen = () => {
  const {account} = useServices();
  const showToast = useToast();
  const form = useAppForm({
    schema: passwordChangeSchema,
    defaultValues: {currentPassword: '', newPassword: ''},
    onSubmit: async passwords => {
      await account.changePassword(passwords);
      showToast({message: 'Password changed'});
    },
  });

  return (
    <FormScreen
      title="Change password"
      form={form}
      submitLabel="Change password">
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint="Your other devices will ask you to sign in again."
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
};

export default ChangePasswordScreen;
