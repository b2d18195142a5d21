import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useOpenTab} from '../../hooks/useOpenTab';
import {usePtt} from '../../hooks/usePtt';
import {describeConnectionState} from '../../messages/connectionMessages';
import {describeNamedTarget} from '../../messages/targetMessages';
import {Route} from '../../navigation/constants';
import {ConnectionState} from '../../radio/constants';
import {
  selectActiveTarget,
  selectConnection,
} from '../../store/connectionSlice';
import {selectTalker} from '../../store/heardSlice';
import {radii, readableColumn, sizes, spacing} from '../../theme/spacing';
import {joinSpokenParts, spellCallsign} from '../../utils/formatText';
import {getStationLabel} from '../../utils/getStationLabel';
import AppText from '../AppText';
import Card from '../Card';
import Column from '../Column';
import Icon from '../Icon';
import SecondaryText from '../SecondaryText';
import Touchable from '../Touchable';
import ElapsedTime from './ElapsedTime';
import PttSurface from './PttSurface';
import StatusDot from './StatusDot';

const ActiveTalkerBar = ({target}) => {
  const connection = useSelector(selectConnection);
  const currentTalker = useSelector(selectTalker);
  const openTab = useOpenTab();
  const ptt = usePtt();

  const {label, tone} = describeConnectionState(connection);
  const talker = connection.state === ConnectionState.RX ? currentTalker : null;
  const stationLabel = talker && getStationLabel(talker);
  const startedAt = (connection.transmission ?? talker)?.startedAt;

  return (
    <View style={styles.container}>
      <Card
        tone={connection.state === ConnectionState.CONNECTED ? 'border' : tone}
        style={styles.bar}>
        <Touchable
          spokenLabel={joinSpokenParts(
            label,
            stationLabel && spellCallsign(stationLabel),
            target.name,
            'open Connect',
          )}
          onPress={() => openTab(Route.CONNECT)}
          style={styles.summary}>
          <StatusDot tone={tone} />
          <Column isFlexible>
            <AppText
              variant={stationLabel ? 'monoBody' : 'bodyStrong'}
              numberOfLines={1}>
              {stationLabel ?? label}
              {talker?.name && (
                <AppText tone="textSecondary"> {talker.name}</AppText>
              )}
            </AppText>
            <SecondaryText numberOfLines={1}>
              {describeNamedTarget(target)}
            </SecondaryText>
          </Column>
          {startedAt && (
            <ElapsedTime
              key={startedAt}
              startedAt={startedAt}
              variant="monoSmall"
              tone="textSecondary"
            />
          )}
        </Touchable>
        <PttSurface ptt={ptt} size={sizes.control}>
          <Icon name={ptt.icon} size={24} tone={ptt.tone} />
        </PttSurface>
      </Card>
    </View>
  );
};

/** The current talker and a compact PTT, shown while a target is active. */
const TalkerBar = () => {
  const target = useSelector(selectActiveTarget);
  return target && <ActiveTalkerBar target={target} />;
};

const styles = StyleSheet.create({
  container: {...readableColumn, padding: spacing.sm, paddingTop: spacing.xs},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.sm,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    outlineOffset: -2,
  },
});

export default TalkerBar;
