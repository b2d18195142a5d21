import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import ScrollContent from '../../components/ScrollContent';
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
  return (
    // A scroll or bounce would take the touch away from PTT.
    <ScrollContent
      scrollEnabled={!isTransmitting}
      alwaysBounceVertical={false}
      contentStyle={isShortWindow && styles.shortContent}>
      <TargetCard target={target} />
      <TalkerCard />
      <PttPanel />
      <ControlTiles target={target} />
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  shortContent: {gap: spacing.sm, paddingVertical: spacing.sm},
});

export default SessionPanel;
