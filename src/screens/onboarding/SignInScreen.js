import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import PasswordField from '../../components/form/PasswordField';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import NetworkBadge from '../../components/NetworkBadge';
import Row from '../../components/Row';
import SecondaryText from '../../components/SecondaryText';
import TextButton from '../../components/TextButton';
import {useServices} from '../../context/ServicesContext';
import {useAppForm} from '../../hooks/useAppForm';
import {Route} from '../../navigation/constants';
import {NETWORK_FAMILIES} from '../../radio/networks';
import {spacing} from '../../theme/spacing';
import {signInSchema} from '../../utils/schemas';
import Hero from './Hero';
import OnboardingLayout from './OnboardingLayout';

const SignInScreen = ({navigation}) => {
  const {account} = useServices();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: {email: '', password: ''},
    onSubmit: account.signIn,
  });
  const openWithEmail = route =>
    navigation.navigate(route, {email: form.getValues('email')});

  return (
    <OnboardingLayout
      hero={
        <Hero title="Overlink" message="Every voice network. One push-to-talk.">
          <Row style={styles.badges}>
            {NETWORK_FAMILIES.map(({family, networks}) => (
              <NetworkBadge key={family} networkId={networks[0].id} />
            ))}
          </Row>
        </Hero>
      }>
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
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <TextButton
        label="Forgot password?"
        onPress={() => openWithEmail(Route.RESET_PASSWORD)}
        style={styles.resetLink}
      />
      <SubmitButton form={form} label="Sign in" />
      <Button
        variant="secondary"
        label="Create an account"
        onPress={() => openWithEmail(Route.CREATE_ACCOUNT)}
      />
      <SecondaryText isCentered>Free, with no ads.</SecondaryText>
    </OnboardingLayout>
  );
};

const styles = StyleSheet.create({
  badges: {
    maxWidth: 270,
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: spacing.sm,
  },
  resetLink: {
    alignSelf: 'flex-end',
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
});

export default SignInScreen;
