import Banner from '../../components/Banner';
import {useServices} from '../../context/ServicesContext';
import {useObservable} from '../../hooks/useObservable';

const MESSAGES_BY_WARNING = {
  NOTIFICATIONS_DENIED: 'Notifications are off, so reminders can’t reach you.',
  EXACT_ALARMS_DENIED: 'Reminders may come late until you allow alarms.',
};

const ReminderBanner = () => {
  const {reminders} = useServices();
  const message = MESSAGES_BY_WARNING[useObservable(reminders.state).warning];
  if (!message) {
    return null;
  }
  return reminders.openSystemSettings ? (
    <Banner
      icon="bell-off-outline"
      message={message}
      action={{
        label: 'Open settings',
        onPress: () => reminders.openSystemSettings(),
      }}
    />
  ) : (
    <Banner
      icon="bell-off-outline"
      message={`${message} Allow them in this window’s site settings.`}
    />
  );
};

export default ReminderBanner;
