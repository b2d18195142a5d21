import {useNavigation} from '@react-navigation/native';
import ChipGroup from '../../components/ChipGroup';
import Stepper from '../../components/form/Stepper';
import LinkRow from '../../components/list/LinkRow';
import ListGroup from '../../components/list/ListGroup';
import SwitchRow from '../../components/list/SwitchRow';
import SecondaryText from '../../components/SecondaryText';
import SectionHeader from '../../components/SectionHeader';
import Sheet from '../../components/Sheet';
import {useServices} from '../../context/ServicesContext';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useDeviceSettings, useSettings} from '../../hooks/useSettings';
import {CODEC_LABELS} from '../../messages/audioMessages';
import {Route} from '../../navigation/constants';
import {TIMEOUT_WARNING_SEC} from '../../radio/constants';
import {formatDuration, formatTimer} from '../../utils/formatTime';
import {TX_TIMEOUT_RANGE_SEC} from '../../utils/schemas';

const TIMEOUT_OPTIONS = [30, 60, 120, 180, 300, 600].map(value => ({
  value,
  label: formatDuration(value),
}));

const TimeoutSheet = ({value, onChange, onClose}) => (
  <Sheet title="Transmit time-out" onClose={onClose}>
    <SecondaryText>
      {`A transmission stops after this long. A tone warns you ${TIMEOUT_WARNING_SEC} seconds before.`}
    </SecondaryText>
    <ChipGroup
      label="Usual time-outs"
      options={TIMEOUT_OPTIONS}
      value={value}
      onChange={onChange}
    />
    <ListGroup>
      <Stepper
        label="Time-out"
        value={value}
        minimum={TX_TIMEOUT_RANGE_SEC.min}
        maximum={TX_TIMEOUT_RANGE_SEC.max}
        step={10}
        formatValue={formatTimer}
        onChange={onChange}
      />
    </ListGroup>
  </Sheet>
);

/** Names the PTT that the user has set up, if any. */
function usePttSummary() {
  const {hardwareKey} = useServices().pttSources;
  const [{btPttEnabled}] = useSettings();
  const [{bluetoothButton, isPttToggle}] = useDeviceSettings();
  // The key's name follows from the two settings above.
  const keyName = hardwareKey?.state.getValue().keyName;

  if (btPttEnabled && bluetoothButton) {
    return bluetoothButton.name;
  }
  return keyName ?? (isPttToggle ? 'Tap to talk' : null);
}

const TalkingSection = () => {
  const navigation = useNavigation();
  const [{txTimeoutSec, codec, aslDuplex}, updateSettings] = useSettings();
  const pttSummary = usePttSummary();
  const timeoutSheet = useDisclosure();

  return (
    <>
      <SectionHeader title="Talking" />
      <ListGroup>
        <LinkRow
          icon="gesture-tap-button"
          label="Push-to-talk"
          value={pttSummary}
          onPress={() => navigation.navigate(Route.PTT_SETTINGS)}
        />
        <LinkRow
          icon="timer-sand"
          label="Transmit time-out"
          value={formatDuration(txTimeoutSec)}
          onPress={timeoutSheet.open}
        />
        <LinkRow
          icon="tune-vertical"
          label="Audio and gain"
          onPress={() => navigation.navigate(Route.AUDIO_TEST)}
        />
        <LinkRow
          icon="chip"
          label="Voice codec"
          value={CODEC_LABELS[codec]}
          onPress={() => navigation.navigate(Route.CODEC)}
        />
        <SwitchRow
          icon="swap-vertical"
          label="Full duplex on AllStarLink"
          description="With a headset or speaker-mic"
          value={aslDuplex}
          onChange={value => updateSettings({aslDuplex: value})}
        />
      </ListGroup>
      {timeoutSheet.isOpen && (
        <TimeoutSheet
          value={txTimeoutSec}
          onChange={value => updateSettings({txTimeoutSec: value})}
          onClose={timeoutSheet.close}
        />
      )}
    </>
  );
};

export default TalkingSection;
