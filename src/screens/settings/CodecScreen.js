import {useState} from 'react';
import {useMutation} from '@tanstack/react-query';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import DiscardGuard from '../../components/form/DiscardGuard';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import RadioList from '../../components/list/RadioList';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import {useServices} from '../../context/ServicesContext';
import {useAppForm} from '../../hooks/useAppForm';
import {useSettings} from '../../hooks/useSettings';
import {CODEC_LABELS} from '../../messages/audioMessages';
import {
  CodecSetting,
  DEFAULT_AMBE_PORT,
} from '../../radio/codecs/ambe3000/constants';
import {ambeServerSchema} from '../../utils/schemas';

const CODEC_OPTIONS = [
  {
    value: CodecSetting.BUILTIN,
    icon: 'cellphone-sound',
    description: 'Needs no extra hardware',
  },
  {
    value: CodecSetting.AMBE_USB,
    icon: 'usb-flash-drive-outline',
    description: 'ThumbDV, DVstick 30 or similar',
  },
  {
    value: CodecSetting.AMBE_SERVER,
    icon: 'server-network',
    description: 'An AMBE chip shared on your network',
  },
].map(option => ({...option, label: CODEC_LABELS[option.value]}));

function useDeviceTest() {
  const {radio} = useServices();
  return useMutation({mutationFn: () => radio.testAmbeDevice()});
}

const TestResult = ({test, failureMessage}) => (
  <>
    {test.isSuccess && (
      <Banner tone="receive" message={`It works. Found ${test.data}.`} />
    )}
    {test.isError && <Banner tone="error" message={failureMessage} />}
  </>
);

const UsbTest = () => {
  const test = useDeviceTest();
  return (
    <>
      <Button
        label="Test"
        isBusy={test.isPending}
        onPress={() => test.mutate()}
      />
      <TestResult
        test={test}
        failureMessage="No AMBE stick answered. Plug it in, allow access when asked, and test again."
      />
    </>
  );
};

const ServerForm = () => {
  const {settings} = useServices();
  const [{ambeHost, ambePort}] = useSettings();
  const test = useDeviceTest();
  const form = useAppForm({
    schema: ambeServerSchema,
    defaultValues: {
      ambeHost: ambeHost ?? '',
      ambePort: String(ambePort ?? DEFAULT_AMBE_PORT),
    },
    onSubmit: async server => {
      await settings.update({...server, codec: CodecSetting.AMBE_SERVER});
      form.reset(form.getValues());
      test.mutate();
    },
  });

  return (
    <>
      <TextField
        control={form.control}
        name="ambeHost"
        label="Host"
        type="host"
        placeholder="192.168.1.20"
      />
      <TextField
        control={form.control}
        name="ambePort"
        label="Port"
        type="number"
      />
      <SubmitButton form={form} label="Save and test" isBusy={test.isPending} />
      <TestResult
        test={test}
        failureMessage="Saved, but the server didn’t answer. Check its host and port."
      />
      <DiscardGuard hasChanges={form.isDirty} />
    </>
  );
};

const CodecScreen = () => {
  const {radio} = useServices();
  const [{codec, ambeHost}, updateSettings] = useSettings();
  const options = CODEC_OPTIONS.filter(
    ({value}) => value !== CodecSetting.AMBE_USB || radio.supportsAmbeUsb,
  );
  const [choice, setChoice] = useState(
    options.some(({value}) => value === codec) ? codec : CodecSetting.BUILTIN,
  );

  const handleChoice = value => {
    setChoice(value);
    // A server becomes the setting once it has an address.
    if (value !== CodecSetting.AMBE_SERVER || ambeHost) {
      updateSettings({codec: value});
    }
  };

  return (
    <Screen title="Voice codec">
      <ScrollContent isForm>
        <RadioList
          label="Voice codec"
          options={options}
          value={choice}
          onChange={handleChoice}
        />
        <SecondaryText>
          Used for D-Star, DMR and Fusion, from your next connection. If the
          hardware stops answering, the built-in codec takes over.
        </SecondaryText>
        {choice === CodecSetting.AMBE_USB && <UsbTest />}
        {choice === CodecSetting.AMBE_SERVER && <ServerForm />}
      </ScrollContent>
    </Screen>
  );
};

export default CodecScreen;
