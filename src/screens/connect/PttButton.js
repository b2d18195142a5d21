import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ProgressRing from '../../components/ProgressRing';
import PttSurface from '../../components/connection/PttSurface';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {TIMEOUT_WARNING_SEC} from '../../radio/constants';
import {selectConnection} from '../../store/connectionSlice';
import {spacing} from '../../theme/spacing';
import {FIXED_SIZE_FONT_SCALE} from '../../theme/typography';
import {formatTimer} from '../../utils/formatTime';

const RING_STROKE_WIDTH = 6;
const RING_MARGIN = 28;
const ICON_SCALE = 0.25;

const selectTransmission = state => selectConnection(state).transmission;

function useRemainingMs({startedAt, deadline}) {
  return Math.max(0, deadline - Math.max(startedAt, useCurrentTime(500)));
}

const CountdownRing = ({transmission, size}) => {
  const remainingMs = useRemainingMs(transmission);
  return (
    <ProgressRing
      size={size}
      strokeWidth={RING_STROKE_WIDTH}
      fraction={remainingMs / (transmission.deadline - transmission.startedAt)}
      tone={
        remainingMs <= TIMEOUT_WARNING_SEC * 1000 ? 'error' : 'transmitFill'
      }
    />
  );
};

const ButtonText = props => (
  <AppText
    isCentered
    maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
    {...props}
  />
);

const Countdown = ({transmission, tone}) => (
  <>
    <ButtonText variant="monoTimer" tone={tone}>
      {formatTimer(Math.ceil(useRemainingMs(transmission) / 1000))}
    </ButtonText>
    <ButtonText variant="secondaryStrong" tone={tone}>
      until time-out
    </ButtonText>
  </>
);

const PttButton = ({ptt, ringSize}) => {
  const transmission = useSelector(selectTransmission);

  return (
    <View style={[styles.container, {width: ringSize, height: ringSize}]}>
      <View style={StyleSheet.absoluteFill}>
        {transmission ? (
          <CountdownRing transmission={transmission} size={ringSize} />
        ) : (
          <ProgressRing
            size={ringSize}
            strokeWidth={RING_STROKE_WIDTH}
            fraction={0}
          />
        )}
      </View>
      <PttSurface ptt={ptt} size={ringSize - RING_MARGIN} />
      {/* The face shows the state; it lies over the button so that the button's name stays constant. */}
      <View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.container, styles.face]}>
        <Icon name={ptt.icon} size={ringSize * ICON_SCALE} tone={ptt.tone} />
        {transmission ? (
          <Countdown transmission={transmission} tone={ptt.tone} />
        ) : (
          <ButtonText variant="bodyStrong" tone={ptt.tone} style={styles.label}>
            {ptt.label}
          </ButtonText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
  face: {padding: RING_MARGIN / 2, pointerEvents: 'none'},
  label: {marginTop: spacing.xs, paddingHorizontal: spacing.md},
});

export default PttButton;
