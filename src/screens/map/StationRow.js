import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import PressableRow from '../../components/list/PressableRow';
import SecondaryText from '../../components/SecondaryText';
import {
  joinParts,
  joinSpokenParts,
  spellCallsign,
} from '../../utils/formatText';

const formatDegrees = (degrees, positiveSide, negativeSide) =>
  `${Math.abs(degrees).toFixed(1)}° ${degrees < 0 ? negativeSide : positiveSide}`;

const StationRow = ({marker, isSelected, onSelect}) => {
  const {id, callsign, targetId, description, latitude, longitude} = marker;
  const positionText = `${formatDegrees(latitude, 'N', 'S')}, ${formatDegrees(longitude, 'E', 'W')}`;

  return (
    <PressableRow
      spokenLabel={joinSpokenParts(
        spellCallsign(callsign),
        description,
        targetId,
        positionText,
      )}
      onPress={() => onSelect(isSelected ? null : id)}>
      <Icon
        name={isSelected ? 'map-marker' : 'map-marker-outline'}
        tone={isSelected ? 'receive' : 'textSecondary'}
      />
      <Column isFlexible>
        <AppText variant="monoBody">{callsign}</AppText>
        <SecondaryText>{joinParts(description, targetId)}</SecondaryText>
        <SecondaryText>{positionText}</SecondaryText>
      </Column>
    </PressableRow>
  );
};

export default StationRow;
