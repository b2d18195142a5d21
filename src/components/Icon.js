import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '../context/ThemeContext';

/** Decorative: the control or text beside it carries the accessible name. */
const Icon = ({name, size = 22, tone = 'textSecondary'}) => {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
    />
  );
};

export default Icon;
