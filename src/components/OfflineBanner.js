import {useServices} from '../context/ServicesContext';
import {useObservable} from '../hooks/useObservable';
import Banner from './Banner';

/** Shows `message` while the device is offline. */
const OfflineBanner = ({message}) => {
  const {isOnline} = useObservable(useServices().connectivity);
  return isOnline ? null : (
    <Banner icon="cloud-off-outline" message={message} />
  );
};

export default OfflineBanner;
