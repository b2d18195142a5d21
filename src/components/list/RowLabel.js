import AppText from '../AppText';
import Column from '../Column';
import Icon from '../Icon';
import SecondaryText from '../SecondaryText';

const RowLabel = ({icon, label, description, tone}) => (
  <>
    {icon && <Icon name={icon} tone={tone} />}
    <Column isFlexible>
      <AppText tone={tone}>{label}</AppText>
      {description ? <SecondaryText>{description}</SecondaryText> : null}
    </Column>
  </>
);

export default RowLabel;
