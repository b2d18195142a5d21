import {StyleSheet} from 'react-native';
import {joinSpokenParts} from '../../utils/formatText';
import Icon from '../Icon';
import SecondaryText from '../SecondaryText';
import PressableRow from './PressableRow';
import RowLabel from './RowLabel';

const LinkRow = ({
  icon,
  label,
  description,
  tone,
  value,
  valueTone = 'textSecondary',
  hasChevron = true,
  ...rowProps
}) => (
  <PressableRow
    aria-label={joinSpokenParts(label, description, value)}
    {...rowProps}>
    <RowLabel icon={icon} label={label} description={description} tone={tone} />
    {value ? (
      <SecondaryText tone={valueTone} style={styles.value}>
        {value}
      </SecondaryText>
    ) : null}
    {hasChevron && <Icon name="chevron-right" size={20} />}
  </PressableRow>
);

const styles = StyleSheet.create({
  value: {maxWidth: '40%', textAlign: 'right'},
});

export default LinkRow;
