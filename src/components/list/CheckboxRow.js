import {joinSpokenParts} from '../../utils/formatText';
import CheckboxIcon from './CheckboxIcon';
import PressableRow from './PressableRow';
import RowLabel from './RowLabel';

const CheckboxRow = ({label, description, value, onChange}) => (
  <PressableRow
    role="checkbox"
    aria-label={joinSpokenParts(label, description)}
    aria-checked={value}
    onPress={() => onChange(!value)}>
    <CheckboxIcon isChecked={value} />
    <RowLabel label={label} description={description} />
  </PressableRow>
);

export default CheckboxRow;
