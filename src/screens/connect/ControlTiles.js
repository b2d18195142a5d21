import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import AudioDevicePicker from '../../components/connection/AudioDevicePicker';
import ElapsedTime from '../../components/connection/ElapsedTime';
import GainControls from '../../components/connection/GainControls';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useObservable} from '../../hooks/useObservable';
import {ROUTE_DESCRIPTIONS} from '../../messages/audioMessages';
import {Route} from '../../navigation/constants';
import {ConnectionState} from '../../radio/constants';
import {getNetwork} from '../../radio/networks';
import {selectConnectionState} from '../../store/connectionSlice';
import ControlTile from './ControlTile';
import KeypadSheet from './KeypadSheet';

const RouteTile = () => {
  const {available, currentId} = useObservable(
    useServices().radio.audioRouting.routes,
  );
  const sheet = useDisclosure();
  const {icon, label} =
    ROUTE_DESCRIPTIONS[
      available.find(({id}) => id === currentId)?.type ?? 'speaker'
    ];

  return (
    <>
      <ControlTile
        icon={icon}
        label={label}
        aria-label={`Audio route: ${label}`}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Audio" onClose={sheet.close}>
          <AudioDevicePicker />
          <GainControls />
        </Sheet>
      )}
    </>
  );
};

const RecordTile = ({target}) => {
  const {recorder} = useServices();
  const {isRecording, startedAt} = useObservable(recorder.state);
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();

  const confirmRecording = recording =>
    showToast(
      recording
        ? {
            message: 'Recording saved',
            action: {
              label: 'Open',
              onPress: () => navigation.navigate(Route.RECORDINGS),
            },
          }
        : {tone: 'accent', message: 'No one talked, so nothing was saved.'},
    );

  if (!isRecording) {
    return (
      <ControlTile
        icon="record-circle-outline"
        label="Record"
        onPress={() => recorder.start(target)}
      />
    );
  }
  return (
    <ControlTile
      icon="record-circle-outline"
      label="Stop"
      spokenLabel="Stop recording"
      activeTone="error"
      onPress={() => recorder.stop().then(confirmRecording, showError)}>
      {' '}
      <ElapsedTime startedAt={startedAt} variant="captionStrong" tone="error" />
    </ControlTile>
  );
};

const ReplayTile = () => {
  const {replay} = useServices().radio;
  const {isAvailable, isPlaying} = useObservable(replay.state);
  const isQuiet =
    useSelector(selectConnectionState) === ConnectionState.CONNECTED;

  return isPlaying ? (
    <ControlTile
      icon="stop"
      label="Stop"
      aria-label="Stop replay"
      activeTone="accent"
      onPress={replay.stopPlayback}
    />
  ) : (
    <ControlTile
      icon="replay"
      label="Replay"
      disabled={!isAvailable || !isQuiet}
      onPress={replay.startPlayback}
    />
  );
};

const NetworkTile = ({target}) => {
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const {supportsDtmf, hasPositions} = getNetwork(target.network);

  if (hasPositions) {
    return (
      <ControlTile
        icon="map-outline"
        label="Map"
        onPress={() => navigation.navigate(Route.MAP)}
      />
    );
  }
  if (supportsDtmf) {
    return (
      <>
        <ControlTile icon="dialpad" label="Keypad" onPress={sheet.open} />
        {sheet.isOpen && <KeypadSheet onClose={sheet.close} />}
      </>
    );
  }
  return (
    <>
      <ControlTile icon="tune-vertical" label="Levels" onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title="Levels" onClose={sheet.close}>
          <GainControls />
        </Sheet>
      )}
    </>
  );
};

const ControlTiles = ({target}) => (
  <Row>
    <RouteTile />
    <RecordTile target={target} />
    <ReplayTile />
    <NetworkTile target={target} />
  </Row>
);

export default ControlTiles;
