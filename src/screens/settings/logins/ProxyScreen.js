import {useState} from 'react';
import {z} from 'zod';
import FormScreen from '../../../components/form/FormScreen';
import PasswordField from '../../../components/form/PasswordField';
import TextField from '../../../components/form/TextField';
import RadioList from '../../../components/list/RadioList';
import {useServices} from '../../../context/ServicesContext';
import {useAppForm} from '../../../hooks/useAppForm';
import {useObservable} from '../../../hooks/useObservable';
import {useSettings} from '../../../hooks/useSettings';
import {PROXY_MODE_LABELS} from '../../../messages/targetMessages';
import {SecretName} from '../../../services/constants';
import {ProxyMode} from '../../../services/radio/constants';
import {DEFAULT_SETTINGS} from '../../../services/settings/constants';
import {customProxySchema} from '../../../utils/formSchemas';
import UnlockBanner from './UnlockBanner';
import {useSavedSecret} from './useSavedSecret';

const noFieldsSchema = z.object({});

const MODE_OPTIONS = [
  {value: ProxyMode.DIRECT, description: 'Works on most home Wi-Fi'},
  {
    value: ProxyMode.PUBLIC,
    description: 'For mobile data. Volunteers share these for brief use.',
  },
  {value: ProxyMode.CUSTOM, description: 'One that you or your club runs'},
].map(option => ({...option, label: PROXY_MODE_LABELS[option.value]}));

const ProxyScreen = () => {
  const {settings, credentials} = useServices();
  const [{echoLinkProxyMode, echoLinkProxyHost, echoLinkProxyPort}] =
    useSettings();
  const savedSecret = useObservable(credentials.state).secrets[
    SecretName.ECHOLINK_PROXY
  ];
  const [mode, setMode] = useState(echoLinkProxyMode);
  const isCustom = mode === ProxyMode.CUSTOM;
  const form = useAppForm({
    schema: isCustom ? customProxySchema : noFieldsSchema,
    defaultValues: {
      echoLinkProxyHost: echoLinkProxyHost ?? '',
      echoLinkProxyPort: String(
        echoLinkProxyPort ?? DEFAULT_SETTINGS.echoLinkProxyPort,
      ),
      secret: savedSecret ?? '',
    },
    onSubmit: async ({secret, ...address}) => {
      if (isCustom) {
        await credentials.setSecret(SecretName.ECHOLINK_PROXY, secret);
      }
      await settings.update({...address, echoLinkProxyMode: mode});
    },
  });
  useSavedSecret(form, savedSecret);

  return (
    <FormScreen title="EchoLink proxy" form={form}>
      <RadioList
        label="Proxy"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      {isCustom && (
        <>
          <UnlockBanner />
          <TextField
            control={form.control}
            name="echoLinkProxyHost"
            label="Host"
            type="host"
          />
          <TextField
            control={form.control}
            name="echoLinkProxyPort"
            label="Port"
            type="number"
          />
          <PasswordField
            control={form.control}
            name="secret"
            label="Proxy password"
            hint="Enter PUBLIC if it has none."
          />
        </>
      )}
    </FormScreen>
  );
};

export default ProxyScreen;
