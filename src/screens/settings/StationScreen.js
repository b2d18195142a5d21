import FormScreen from '../../components/form/FormScreen';
import LicenceFields from '../../components/form/LicenceFields';
import TextField from '../../components/form/TextField';
import {useServices} from '../../context/ServicesContext';
import {useProfile} from '../../hooks/useAccount';
import {useAppForm} from '../../hooks/useAppForm';
import {profileSchema} from '../../utils/formSchemas';
import {pickTextValues} from '../../utils/pickTextValues';

const StationScreen = () => {
  const {account} = useServices();
  const profile = useProfile();
  const form = useAppForm({
    schema: profileSchema,
    defaultValues: {
      ...pickTextValues(profile, ['callsign', 'gridSquare', 'dmrId']),
      licensed: profile.licensed,
    },
    onSubmit: account.saveProfile,
  });

  return (
    <FormScreen title="Your station" form={form}>
      <LicenceFields control={form.control} />
      <TextField
        control={form.control}
        name="gridSquare"
        label="Grid square"
        type="identifier"
        hint="Such as FN31. It gives the distance to each contact."
      />
      <TextField
        control={form.control}
        name="dmrId"
        label="DMR ID"
        type="number"
        hint="DMR and P25 need it. Registering at radioid.net is free."
      />
    </FormScreen>
  );
};

export default StationScreen;
