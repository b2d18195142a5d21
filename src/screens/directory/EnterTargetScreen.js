import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod';
import Footer from '../../components/Footer';
import SubmitButton from '../../components/form/SubmitButton';
import TargetFields from '../../components/form/TargetFields';
import {targetSchema} from '../../components/form/targetSchema';
import TextField from '../../components/form/TextField';
import ListGroup from '../../components/list/ListGroup';
import SwitchRow from '../../components/list/SwitchRow';
import GateBanner from '../../components/connection/GateBanner';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useServices} from '../../context/ServicesContext';
import {useAppForm} from '../../hooks/useAppForm';
import {useConnect} from '../../hooks/useConnect';
import {useConnectGate} from '../../hooks/useConnectGate';
import {getShortTargetId} from '../../messages/targetMessages';
import {GateReason} from '../../radio/constants';
import {createOptionalTextSchema} from '../../utils/schemas';

const formSchema = z.object({
  target: targetSchema,
  name: createOptionalTextSchema(120),
});

const EnterTargetScreen = ({route}) => {
  const {networkId, query} = route.params;
  const {favorites} = useServices();
  const connectTo = useConnect();
  const [isFavorite, setIsFavorite] = useState(false);
  const form = useAppForm({
    schema: formSchema,
    defaultValues: {
      target: {network: networkId, targetId: query, server: ''},
      name: '',
    },
    onSubmit: async values => {
      const target = {
        ...values.target,
        name: values.name ?? getShortTargetId(values.target),
      };
      if (isFavorite) {
        await favorites.add(target);
      }
      connectTo(target);
    },
  });
  const gate = useConnectGate(
    useWatch({control: form.control, name: 'target'}),
  );

  return (
    <Screen title="Connect to">
      <ScrollContent isForm>
        <TargetFields control={form.control} onSubmitEditing={form.submit} />
        {gate && gate.gateReason !== GateReason.SERVER_REQUIRED && (
          <GateBanner gate={gate} />
        )}
        <ListGroup>
          <SwitchRow
            icon="star-outline"
            label="Add to favorites"
            value={isFavorite}
            onChange={setIsFavorite}
          />
        </ListGroup>
        {isFavorite && (
          <TextField
            control={form.control}
            name="name"
            label="Name (optional)"
          />
        )}
      </ScrollContent>
      <Footer>
        <SubmitButton form={form} icon="link-variant" label="Connect" />
      </Footer>
    </Screen>
  );
};

export default EnterTargetScreen;
