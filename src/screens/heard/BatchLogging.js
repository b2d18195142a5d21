import {useState} from 'react';
import Button from '../../components/Button';
import Footer from '../../components/Footer';
import CheckboxRow from '../../components/list/CheckboxRow';
import ListGroup from '../../components/list/ListGroup';
import Sheet from '../../components/Sheet';
import {useServices} from '../../context/ServicesContext';
import {useLogStations} from '../../hooks/useLogStations';
import {useObservable} from '../../hooks/useObservable';
import {formatCount, joinParts} from '../../utils/formatText';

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

/** Lets net control log many heard stations in one action. */
const BatchLogging = ({entries, isFooter = false}) => {
  const {logbook} = useServices();
  useObservable(logbook.state);
  // The sheet keeps the stations it opened with, so its rows do not move.
  const [sheetEntries, setSheetEntries] = useState(null);
  const unloggedEntries = entries.filter(
    entry => entry.callsign && !logbook.isLogged(entry),
  );
  const button = (
    <Button
      variant="secondary"
      icon="playlist-plus"
      label="Log check-ins"
      onPress={() => setSheetEntries(unloggedEntries)}
    />
  );

  return (
    <>
      {unloggedEntries.length > 1 &&
        (isFooter ? <Footer>{button}</Footer> : button)}
      {sheetEntries && (
        <CheckInSheet
          entries={sheetEntries}
          onClose={() => setSheetEntries(null)}
        />
      )}
    </>
  );
};

export default BatchLogging;
