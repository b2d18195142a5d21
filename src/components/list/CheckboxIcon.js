import Icon from '../Icon';

const CheckboxIcon = ({isChecked}) =>
  isChecked ? (
    <Icon name="checkbox-marked" size={24} tone="accent" />
  ) : (
    <Icon name="checkbox-blank-outline" size={24} />
  );

export default CheckboxIcon;
