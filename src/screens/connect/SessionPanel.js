import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import ScrollContent from '../../components/ScrollContent';
import {useIsLandscapePhone} from '../../hooks/useIsLandscapePhone';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {selectIsTransmitting} from '../../store/connectionSlice';
import {spacing} from '../../theme/spacing';
import ControlTiles from './ControlTiles';
import PttPanel from './PttPanel';
import TalkerCard from './TalkerCard';
import TargetCard from './TargetCard';

const PTT_COLUMN_WIDTH = 232;

const SessionPanel = ({target}) => {
  const isShortWindow = useIsShortWindow();
  const isTransmitting = useSelector(selectIsTransmitting);
  const isPttBeside = useIsLandscapePhone();

  return (
    // A scroll or bounce would take the touch away from PTT.
    <ScrollContent
      scrollEnabled={!isTransmitting}
      alwaysBounceVertical={false}
      contentStyle={[
        isShortWindow && styles.shortContent,
        isPttBeside && styles.contentBesidePtt,
      ]}>
      <TargetCard target={target} />
      <TalkerCard />
      <PttPanel style={isPttBeside && styles.pttColumn} />
      <ControlTiles target={target} />
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  contentBesidePtt: {paddingRight: PTT_COLUMN_WIDTH},
  // PTT moves by style alone: remounting it on rotation would end a transmission.
  pttColumn: {
    position: 'absolute',
    top: spacing.lg,
    right: 0,
    bottom: 0,
    width: PTT_COLUMN_WIDTH,
  },
  shortContent: {gap: spacing.sm, paddingVertical: spacing.sm},
});

export default SessionPanel;
