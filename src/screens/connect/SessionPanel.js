import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import ScrollContent from '../../components/ScrollContent';
import {useIsLandscapePhone} from '../../hooks/useIsLandscapePhone';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {ConnectionState} from '../../radio/constants';
import {selectConnectionState} from '../../store/connectionSlice';
import {spacing} from '../../theme/spacing';
import ControlTiles from './ControlTiles';
import PttPanel from './PttPanel';
import TalkerCard from './TalkerCard';
import TargetCard from './TargetCard';

const selectIsTransmitting = state =>
  selectConnectionState(state) === ConnectionState.TX;

const SessionPanel = ({target}) => {
  const isShortWindow = useIsShortWindow();
  const isTransmitting = useSelector(selectIsTransmitting);
  const isPttBeside = useIsLandscapePhone();

  return (
    <View style={styles.panel}>
      {/* A scroll or bounce would take the touch away from PTT. */}
      <ScrollContent
        scrollEnabled={!isTransmitting}
        alwaysBounceVertical={false}
        contentStyle={isShortWindow && styles.shortContent}
        style={styles.cards}>
        <TargetCard target={target} />
        <TalkerCard />
        {!isPttBeside && <PttPanel />}
        <ControlTiles target={target} />
      </ScrollContent>
      {isPttBeside && (
        <View style={styles.pttColumn}>
          <PttPanel />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {flex: 1, flexDirection: 'row'},
  cards: {flex: 3},
  pttColumn: {flex: 2, paddingTop: spacing.sm, paddingRight: spacing.lg},
  shortContent: {gap: spacing.sm, paddingVertical: spacing.sm},
});

export default SessionPanel;
