import {useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useErrorToast} from '../../hooks/useErrorToast';
import {formatMinutes} from '../../utils/formatTime';
import {REMINDER_LEAD_RANGE_MIN} from '../../utils/schemas';
import AppText from '../AppText';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import Stepper from '../form/Stepper';
import ListGroup from '../list/ListGroup';
import Sheet from '../Sheet';

const DEFAULT_LEAD_MIN = 10;
const LEAD_OPTIONS = [5, 10, 15, 30, 60, 120].map(value => ({
  value,
  label: formatMinutes(value),
}));

const ReminderSheet = ({net, savedLeadMin, onClose}) => {
  const {reminders} = useServices();
  const showError = useErrorToast();
  const [leadMin, setLeadMin] = useState(savedLeadMin ?? DEFAULT_LEAD_MIN);

  const handleSet = () => {
    onClose();
    reminders.set(net.id, leadMin).catch(showError);
  };

  const handleRemove = () => {
    onClose();
    reminders.remove(net.id).catch(showError);
  };

  return (
    <Sheet title="Remind me" onClose={onClose}>
      <AppText tone="textSecondary">{`Each time before ${net.name} starts.`}</AppText>
      <ChipGroup
        label="Usual lead times"
        options={LEAD_OPTIONS}
        value={leadMin}
        onChange={setLeadMin}
      />
      <ListGroup>
        <Stepper
          label="Lead time"
          value={leadMin}
          minimum={REMINDER_LEAD_RANGE_MIN.min}
          maximum={REMINDER_LEAD_RANGE_MIN.max}
          step={5}
          formatValue={value => `${value} min`}
          onChange={setLeadMin}
        />
      </ListGroup>
      <Button label="Set reminder" onPress={handleSet} />
      {savedLeadMin && (
        <Button
          variant="caution"
          label="Turn reminder off"
          onPress={handleRemove}
        />
      )}
    </Sheet>
  );
};

export default ReminderSheet;
