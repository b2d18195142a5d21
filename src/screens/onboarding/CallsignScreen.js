import Button from '../../components/Button';
import LicenceFields from '../../components/form/LicenceFields';
import SubmitButton from '../../components/form/SubmitButton';
import SecondaryText from '../../components/SecondaryText';
import TextButton from '../../components/TextButton';
import {useServices} from '../../context/ServicesContext';
import {useAppForm} from '../../hooks/useAppForm';
import {operatorSchema} from '../../utils/formSchemas';
import Hero from './Hero';
import OnboardingLayout from './OnboardingLayout';

const LISTENER_PROFILE = {callsign: '', licensed: false};

const CallsignScreen = () => {
  const {account} = useServices();
  const form = useAppForm({
    schema: operatorSchema,
    defaultValues: LISTENER_PROFILE,
    onSubmit: account.saveProfile,
  });
  const handleListenOnly = () =>
    form.finishWith(() => account.saveProfile(LISTENER_PROFILE));

  return (
    <OnboardingLayout
      hero={
        <Hero
          title="Your callsign"
          message="Transmitting needs an amateur licence."
        />
      }>
      <LicenceFields control={form.control} />
      <SubmitButton form={form} label="Continue" />
      <Button
        variant="secondary"
        icon="headphones"
        label="Listen only"
        isBusy={form.isFinishing && !form.isSubmitting}
        onPress={handleListenOnly}
      />
      <SecondaryText isCentered>
        Without a callsign you can listen to M17, and add one later in Settings.
      </SecondaryText>
      <TextButton label="Sign out" onPress={() => account.signOut()} />
    </OnboardingLayout>
  );
};

export default CallsignScreen;
