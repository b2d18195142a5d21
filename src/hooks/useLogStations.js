import {useCallback} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';
import {Route} from '../navigation/constants';
import {formatCount} from '../utils/formatText';
import {useErrorToast} from './useErrorToast';

const TOAST_TOPIC = 'loggedStations';

/** Returns `logStations(heardEntries)`, which logs each station once. */
export function useLogStations() {
  const {logbook} = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();

  return useCallback(
    entries => {
      function confirmContacts(contacts) {
        if (contacts.length === 1) {
          const [{id, callsign}] = contacts;
          showToast({
            topic: TOAST_TOPIC,
            message: `Logged ${callsign}`,
            action: {
              label: 'Edit',
              onPress: () =>
                navigation.navigate(Route.CONTACT_FORM, {contactId: id}),
            },
          });
        } else if (contacts.length > 1) {
          showToast({
            topic: TOAST_TOPIC,
            message: `Logged ${formatCount(contacts.length, 'station')}`,
            action: {
              label: 'Undo',
              onPress: () =>
                logbook.remove(contacts.map(({id}) => id)).catch(showError),
            },
          });
        } else {
          showToast({tone: 'accent', message: 'Already in your logbook'});
        }
      }
      return logbook.logHeardEntries(entries).then(confirmContacts, showError);
    },
    [logbook, navigation, showToast, showError],
  );
}
