import {useState} from 'react';
import Button from '../../components/Button';
import CheckboxRow from '../../components/list/CheckboxRow';
import ListGroup from '../../components/list/ListGroup';
import Sheet from '../../components/Sheet';
import {useLogStations} from '../../hooks/useLogStations';
import {formatCount, joinParts} from '../../utils/formatText';

/** Lets net control log many heard stations in one action. */
const CheckInSheet = ({entries, onClose}) => {
  const logStations = useLogStations();
  const [selectedEntries, setSelectedEntries] = useState(entries);

  const setSelected = (entry, isSelected) =>
    setSelectedEntries(
      isSelected
        ? [...selectedEntries, entry]
        : selectedEntries.filter(other => other !== entry),
    );

  const handleLog = () => {
    onClose();
    logStations(selectedEntries);
  };

  return (
    <Sheet
      title="Log check-ins"
      onClose={onClose}
      footer={
        <Button
          label={`Log ${formatCount(selectedEntries.length, 'station')}`}
          disabled={selectedEntries.length === 0}
          onPress={handleLog}
        />
      }>
      <ListGroup>
        {entries.map(entry => (
          <CheckboxRow
            key={entry.stationKey}
            label={entry.callsign}
            description={joinParts(entry.name, entry.country)}
            value={selectedEntries.includes(entry)}
            onChange={isSelected => setSelected(entry, isSelected)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};

export default CheckInSheet;
