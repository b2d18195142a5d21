import {useFocusEffect} from '@react-navigation/native';
import LiveText from '../../../components/LiveText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import ListGroup from '../../../components/list/ListGroup';
import SwitchRow from '../../../components/list/SwitchRow';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import SecondaryText from '../../../components/SecondaryText';
import SectionHeader from '../../../components/SectionHeader';
import {useServices} from '../../../context/ServicesContext';
import {useObservable} from '../../../hooks/useObservable';
import {useDeviceSettings} from '../../../hooks/useSettings';
import BackgroundSection from './BackgroundSection';
import BluetoothSection from './BluetoothSection';
import HardwareKeySection from './HardwareKeySection';

const PressIndicator = () => {
  const {pttSources} = useServices();
  const isPressed = useObservable(pttSources.isAnyPressed);
  useFocusEffect(pttSources.startTest);

  return (
    <Card tone={isPressed ? 'receive' : 'border'} isTinted={isPressed}>
      <Row gap="md">
        <Icon
          name={isPressed ? 'check-circle' : 'circle-outline'}
          size={36}
          tone={isPressed ? 'receive' : 'textSecondary'}
        />
        <Column isFlexible>
          <LiveText variant="heading">
            {isPressed ? 'Pressed' : 'Press your PTT to test it'}
          </LiveText>
          <SecondaryText>
            Keys and buttons don’t transmit on this screen.
          </SecondaryText>
        </Column>
      </Row>
    </Card>
  );
};

const DeviceSwitch = ({setting, onEnable, ...rowProps}) => {
  const [deviceSettings, updateDeviceSettings] = useDeviceSettings();
  const handleChange = isEnabled => {
    updateDeviceSettings({[setting]: isEnabled});
    if (isEnabled) {
      onEnable?.();
    }
  };
  return (
    <SwitchRow
      value={Boolean(deviceSettings[setting])}
      onChange={handleChange}
      {...rowProps}
    />
  );
};

const PttSettingsScreen = () => {
  const {pttSources, announcer, permissions} = useServices();
  const {hardwareKey, bluetoothButton, backgroundPtt, supportsBroadcasts} =
    pttSources;

  return (
    <Screen title="Push-to-talk">
      <ScrollContent>
        <PressIndicator />
        <SectionHeader title="On screen" />
        <ListGroup>
          <DeviceSwitch
            setting="isPttToggle"
            icon="gesture-double-tap"
            label="Tap to talk"
            description="Tap once to start and again to stop"
          />
          {!announcer.canDetectScreenReader && (
            <DeviceSwitch
              setting="usesScreenReader"
              icon="account-voice"
              label="I use a screen reader"
              description="It speaks the announcements, and PTT toggles"
            />
          )}
        </ListGroup>
        {hardwareKey && <HardwareKeySection hardwareKey={hardwareKey} />}
        {bluetoothButton && <BluetoothSection button={bluetoothButton} />}
        {supportsBroadcasts && (
          <>
            <SectionHeader title="Rugged phones and speaker-mics" />
            <ListGroup>
              <DeviceSwitch
                setting="isPttBroadcastEnabled"
                // Android delivers speaker-microphones' events only with this permission.
                onEnable={() => permissions.requestPermission('bluetooth')}
                icon="radio-handheld"
                label="Use the maker’s PTT signal"
                description="Works with the screen off. Other apps on this phone can send the same signal while you are connected."
              />
            </ListGroup>
          </>
        )}
        {backgroundPtt && <BackgroundSection backgroundPtt={backgroundPtt} />}
      </ScrollContent>
    </Screen>
  );
};

export default PttSettingsScreen;
