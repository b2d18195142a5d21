import {useEffect, useState} from 'react';
import LiveText from '../../components/LiveText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import Field from '../../components/form/Field';
import PermissionBanner from '../../components/PermissionBanner';
import AudioDevicePicker from '../../components/connection/AudioDevicePicker';
import GainControls from '../../components/connection/GainControls';
import LevelMeter from '../../components/connection/LevelMeter';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import {useServices} from '../../context/ServicesContext';
import {useObservable} from '../../hooks/useObservable';
import {
  AUDIO_TEST_DURATION_SEC,
  AudioTestResult,
  AudioTestState,
} from '../../radio/constants';
import {getNetwork, NETWORK_FAMILIES} from '../../radio/networks';

const NETWORK_OPTIONS = NETWORK_FAMILIES.map(({family, networks}) => ({
  value: networks[0].id,
  label: family,
}));

const DESCRIPTIONS = {
  [AudioTestState.IDLE]: {
    title: 'Hear how you sound',
    message: `Talk for up to ${AUDIO_TEST_DURATION_SEC} seconds. Nothing is transmitted.`,
  },
  [AudioTestState.RECORDING]: {
    tone: 'accent',
    title: 'Recording',
    message: 'Say your callsign as you would on the air.',
  },
  [AudioTestState.PLAYING]: {
    tone: 'receive',
    title: 'Playing back',
    message: 'This is what other stations hear.',
  },
  [AudioTestState.MICROPHONE_UNAVAILABLE]: {
    tone: 'error',
    title: 'Microphone unavailable',
    message: 'Allow the microphone, and close other apps using it.',
  },
  [AudioTestResult.GOOD]: {
    tone: 'receive',
    title: 'Your level is good',
    message: 'You’re ready to go on the air.',
  },
  [AudioTestResult.SILENT]: {
    tone: 'error',
    title: 'No sound',
    message: 'Check that the microphone isn’t muted or covered.',
  },
  [AudioTestResult.TOO_QUIET]: {
    tone: 'warning',
    title: 'A little quiet',
    message: 'Speak closer, or raise the microphone gain.',
  },
  [AudioTestResult.TOO_LOUD]: {
    tone: 'warning',
    title: 'A little loud',
    message: 'Speak farther away, or lower the microphone gain.',
  },
};

const AudioTestScreen = () => {
  const {radio, permissions} = useServices();
  const {audioTest} = radio;
  const {state, result} = useObservable(audioTest.status);
  const [networkId, setNetworkId] = useState(NETWORK_OPTIONS[0].value);
  useEffect(() => audioTest.cancel, [audioTest]);

  const handleStart = async () => {
    await permissions.requestPermission('microphone');
    audioTest.start(getNetwork(networkId).codecId);
  };

  const runningButtonProps = {
    [AudioTestState.RECORDING]: {
      icon: 'play',
      label: 'Play it back',
      onPress: () => audioTest.finishRecording(),
    },
    [AudioTestState.PLAYING]: {
      icon: 'stop',
      label: 'Stop',
      variant: 'secondary',
      onPress: () => audioTest.cancel(),
    },
  }[state];
  const {tone, title, message} =
    DESCRIPTIONS[state === AudioTestState.DONE ? result : state];

  return (
    <Screen title="Test my audio">
      <ScrollContent isForm>
        {state === AudioTestState.MICROPHONE_UNAVAILABLE && (
          <PermissionBanner
            name="microphone"
            icon="microphone-off"
            message="Overlink can’t use the microphone."
          />
        )}
        <Card tone={tone}>
          <LiveText variant="heading">{title}</LiveText>
          <SecondaryText>{message}</SecondaryText>
          <LevelMeter
            level={audioTest.level}
            isActive={Boolean(runningButtonProps)}
            tone={tone}
            height={48}
          />
          <Button
            icon="microphone"
            label="Start test"
            onPress={handleStart}
            {...runningButtonProps}
          />
        </Card>
        <Field label="Sound as on">
          <ChipGroup
            label="Sound as on"
            options={NETWORK_OPTIONS}
            value={networkId}
            onChange={setNetworkId}
          />
        </Field>
        <GainControls />
        <AudioDevicePicker />
      </ScrollContent>
    </Screen>
  );
};

export default AudioTestScreen;
