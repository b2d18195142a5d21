import {joinSpokenParts} from '../../utils/formatText';
import Icon from '../Icon';
import ListGroup from './ListGroup';
import PressableRow from './PressableRow';
import RowLabel from './RowLabel';

/** A single choice among `options`, each `{value, label, description?, icon?}`. */
const RadioList = ({label, options, value, onChange}) => (
  <ListGroup role="radiogroup" collapsable={false} aria-label={label}>
    {options.map(option => (
      <PressableRow
        key={option.value}
        role="radio"
        aria-label={joinSpokenParts(option.label, option.description)}
        aria-checked={option.value === value}
        onPress={() => onChange(option.value)}>
        <RowLabel
          icon={option.icon}
          label={option.label}
          description={option.description}
        />
        {option.value === value ? (
          <Icon name="radiobox-marked" tone="accent" />
        ) : (
          <Icon name="radiobox-blank" />
        )}
      </PressableRow>
    ))}
  </ListGroup>
);

export default RadioList;
