import {StyleSheet} from 'react-native';
import ScrollContent from '../../components/ScrollContent';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {spacing} from '../../theme/spacing';
import ControlTiles from './ControlTiles';
import PttPanel from './PttPanel';
import TalkerCard from './TalkerCard';
import TargetCard from './TargetCard';

const SessionPanel = ({target}) => {
  const isShortWindow = useIsShortWindow();
  return (
    // A bounce would take the touch away from PTT.
    <ScrollContent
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
