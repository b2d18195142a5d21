import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useErrorToast} from '../../hooks/useErrorToast';
import {formatCount} from '../../utils/formatText';

/** Returns `removeContacts(contactIds)`, which offers Undo. */
export function useRemoveContacts() {
  const {logbook} = useServices();
  const showToast = useToast();
  const showError = useErrorToast();

  return async contactIds => {
    const contacts = await logbook.remove(contactIds);
    showToast({
      tone: 'accent',
      icon: 'delete-outline',
      message: `Deleted ${contacts.length === 1 ? contacts[0].callsign : formatCount(contacts.length, 'contact')}`,
      action: {
        label: 'Undo',
        onPress: () => logbook.restore(contacts).catch(showError),
      },
    });
  };
}
