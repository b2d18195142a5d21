import {useNavigation} from '@react-navigation/native';
import Banner from '../Banner';

/** Says what a network still needs. `gate` comes from `useConnectGate`. */
const GateBanner = ({gate}) => {
  const navigation = useNavigation();
  return (
    <Banner
      icon="key-outline"
      message={gate.message}
      action={{
        label: gate.actionLabel,
        onPress: () => navigation.navigate(...gate.route),
      }}
    />
  );
};

export default GateBanner;
