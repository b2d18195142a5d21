import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import {sizes} from '../../theme/spacing';
import {formatTimer} from '../../utils/formatTime';

const SKIP_SEC = 10;

const SeekControls = ({positionSec, durationSec, onSeek}) => {
  const [trackWidth, setTrackWidth] = useState(1);
  const seekTo = targetSec =>
    onSeek(Math.min(durationSec, Math.max(0, targetSec)));
  const handleTouch = ({nativeEvent}) =>
    seekTo((nativeEvent.locationX / trackWidth) * durationSec);

  const handleTouchStart = event => {
    handleTouch(event);
    // Keeps the list from scrolling during the drag.
    return true;
  };

  return (
    <Row>
      <IconButton
        icon="rewind-10"
        label={`Back ${SKIP_SEC} seconds`}
        onPress={() => seekTo(positionSec - SKIP_SEC)}
      />
      <View
        style={styles.track}
        onLayout={({nativeEvent}) => setTrackWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouch}>
        <ProgressBar
          label="Playback position"
          fraction={Math.min(1, positionSec / Math.max(1, durationSec))}
        />
      </View>
      <AppText aria-hidden variant="monoSmall" tone="textSecondary">
        {formatTimer(positionSec)}
      </AppText>
      <IconButton
        icon="fast-forward-10"
        label={`Forward ${SKIP_SEC} seconds`}
        onPress={() => seekTo(positionSec + SKIP_SEC)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: sizes.touchTarget,
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
});

export default SeekControls;
