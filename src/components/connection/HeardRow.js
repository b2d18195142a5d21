import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {Route} from '../../navigation/constants';
import {
  joinParts,
  joinSpokenParts,
  spellCallsign,
} from '../../utils/formatText';
import {
  formatDuration,
  formatLocalTime,
  formatTimer,
} from '../../utils/formatTime';
import {getStationLabel} from '../../utils/getStationLabel';
import AppText from '../AppText';
import Column from '../Column';
import PressableRow from '../list/PressableRow';
import SecondaryText from '../SecondaryText';
import TimeAgo from '../TimeAgo';
import ElapsedTime from './ElapsedTime';
import LogButton from './LogButton';

const HeardRow = ({entry}) => {
  const navigation = useNavigation();
  const {callsign, name, country, startedAt, durationSec} = entry;
  const stationLabel = getStationLabel(entry);
  const isTalking = durationSec === null;
  const spokenTime = isTalking
    ? 'talking now'
    : `heard at ${formatLocalTime(startedAt)} for ${formatDuration(durationSec)}`;

  return (
    <PressableRow
      spokenLabel={joinSpokenParts(
        spellCallsign(stationLabel),
        name,
        country,
        spokenTime,
      )}
      onPress={() => navigation.navigate(Route.LOOKUP, {entry})}
      accessory={callsign && <LogButton isCompact entry={entry} />}>
      <Column isFlexible style={styles.lines}>
        <AppText
          variant="monoBody"
          tone={isTalking ? 'receive' : 'text'}
          numberOfLines={1}>
          {stationLabel}
        </AppText>
        <SecondaryText numberOfLines={1}>
          {joinParts(name, country) || 'No details'}
        </SecondaryText>
      </Column>
      <Column style={[styles.lines, styles.times]}>
        {isTalking ? (
          <>
            <ElapsedTime startedAt={startedAt} />
            <SecondaryText>now</SecondaryText>
          </>
        ) : (
          <>
            <AppText variant="monoSmallStrong">
              {formatTimer(durationSec)}
            </AppText>
            <TimeAgo timestamp={startedAt} />
          </>
        )}
      </Column>
    </PressableRow>
  );
};

const styles = StyleSheet.create({
  lines: {gap: 3},
  times: {alignItems: 'flex-end'},
});

export default memo(HeardRow);
