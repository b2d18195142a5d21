import {useTheme} from '../context/ThemeContext';
import {getNetwork} from '../radio/networks';
import Badge from './Badge';

const NetworkBadge = ({networkId}) => {
  const {colors} = useTheme();
  const {family} = getNetwork(networkId);
  return <Badge label={family} color={colors.networkFamilies[family]} />;
};

export default NetworkBadge;
