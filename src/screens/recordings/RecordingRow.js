import {useSyncExternalStore} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import DeleteButton from '../../components/DeleteButton';
import IconButton from '../../components/IconButton';
import NetworkBadge from '../../components/NetworkBadge';
import Row from '../../components/Row';
import SecondaryText from '../../components/SecondaryText';
import {useServices} from '../../context/ServicesContext';
import {useErrorToast} from '../../hooks/useErrorToast';
import {selectIsTransmitting} from '../../store/connectionSlice';
import {spacing} from '../../theme/spacing';
import {formatDateTime, formatTimer} from '../../utils/formatTime';
import SeekControls from './SeekControls';

const RecordingRow = ({
  recording: {id, network, targetName, startedAt, durationSec},
}) => {
  const {recordings, player} = useServices();
  // The microphone would put the playback on the air.
  const isTransmitting = useSelector(selectIsTransmitting);
  const showError = useErrorToast();
  // Null in every row but the current one, so the others do not render as it plays.
  const playback = useSyncExternalStore(player.state.subscribe, () => {
    const state = player.state.getValue();
    return state.recordingId === id ? state : null;
  });
  const dateText = formatDateTime(startedAt);

  return (
    <Column style={styles.container}>
      <Row gap="md">
        {playback?.isPlaying ? (
          <IconButton
            variant="raised"
            icon="pause"
            tone="accent"
            label="Pause"
            onPress={() => player.pause()}
          />
        ) : (
          <IconButton
            variant="raised"
            icon="play"
            disabled={isTransmitting}
            label={`Play ${targetName}, ${dateText}`}
            onPress={() => player.play(id).catch(showError)}
          />
        )}
        <Column isFlexible accessible gap="xs">
          <AppText variant="bodyStrong" numberOfLines={1}>
            {targetName}
          </AppText>
          <SecondaryText>{dateText}</SecondaryText>
          <Row>
            <NetworkBadge networkId={network} />
            <AppText variant="monoSmallStrong">
              {formatTimer(durationSec)}
            </AppText>
          </Row>
        </Column>
        <Row gap="xs">
          <IconButton
            icon="share-variant-outline"
            tone="textSecondary"
            label="Share recording"
            onPress={() => recordings.share(id).catch(showError)}
          />
          <DeleteButton
            label="Delete recording"
            message={`The recording of ${targetName} from ${dateText} has no other copy.`}
            onConfirm={() => recordings.remove(id).catch(showError)}
          />
        </Row>
      </Row>
      {playback && (
        <SeekControls
          positionSec={playback.positionSec}
          durationSec={durationSec}
          onSeek={player.seek}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  container: {padding: spacing.md, paddingRight: spacing.sm},
});

export default RecordingRow;
