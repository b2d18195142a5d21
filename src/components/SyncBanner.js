import {useServices} from '../context/ServicesContext';
import {useObservable} from '../hooks/useObservable';
import {formatCount} from '../utils/formatText';
import Banner from './Banner';
import OfflineBanner from './OfflineBanner';

/** Says why edits are not reaching the account, if they are not. */
const SyncBanner = ({offlineMessage}) => {
  const {sync} = useServices();
  const {isOnline, hasError, pendingCount, rejectedCount} = useObservable(
    sync.status,
  );
  const unsyncedCount = hasError ? pendingCount : rejectedCount;

  if (!isOnline || unsyncedCount === 0) {
    return <OfflineBanner message={offlineMessage} />;
  }
  return (
    <Banner
      icon="cloud-alert-outline"
      message={`${formatCount(unsyncedCount, 'change')} couldn’t sync yet. Everything is saved on this device.`}
      action={{label: 'Retry', onPress: () => sync.retry()}}
    />
  );
};

export default SyncBanner;
