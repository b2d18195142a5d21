import {useNavigation} from '@react-navigation/native';
import Button from '../../components/Button';
import OfflineBanner from '../../components/OfflineBanner';
import {Route} from '../../navigation/constants';
import StatusCard from './StatusCard';

const IdleCard = () => {
  const navigation = useNavigation();
  return (
    <>
      <OfflineBanner message="You’re offline. Connecting needs Wi-Fi or mobile data." />
      <StatusCard
        icon="access-point-off"
        title="Not connected"
        message="Tap a favorite, or find somewhere new.">
        <Button
          label="Browse directory"
          onPress={() => navigation.navigate(Route.DIRECTORY)}
        />
        <Button
          variant="secondary"
          label="Test my audio"
          onPress={() => navigation.navigate(Route.AUDIO_TEST)}
        />
      </StatusCard>
    </>
  );
};

export default IdleCard;
