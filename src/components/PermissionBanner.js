import {useServices} from '../context/ServicesContext';
import {useObservable} from '../hooks/useObservable';
import Banner from './Banner';

/** Shows `message` and the way to grant the permission `name`, while it is not granted. */
const PermissionBanner = ({name, icon, tone, message}) => {
  const {permissions} = useServices();
  const status = useObservable(permissions.statuses)[name];
  if (status !== 'denied' && status !== 'blocked') {
    return null;
  }
  if (status === 'blocked' && !permissions.canOpenSettings) {
    return (
      <Banner
        icon={icon}
        tone={tone}
        message={`${message} Allow it in this window’s site settings.`}
      />
    );
  }
  const action = {
    label: status === 'blocked' ? 'Open settings' : 'Allow',
    onPress: () => permissions.recoverPermission(name),
  };
  return <Banner icon={icon} tone={tone} message={message} action={action} />;
};

export default PermissionBanner;
