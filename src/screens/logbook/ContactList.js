import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useCallback} from 'react';
import CardList from '../../components/list/CardList';
import SectionHeader from '../../components/SectionHeader';
import {Route} from '../../navigation/constants';
import {formatCount, joinParts} from '../../utils/formatText';
import ContactRow from './ContactRow';

// Lets the last row scroll clear of the floating button.
const BOTTOM_PADDING = 88;

const isDayHeader = item => item.isDayHeader === true;

function formatUtcDay(dayStart) {
  const day = moment.utc(dayStart);
  if (day.isSame(Date.now(), 'day')) {
    return 'Today';
  }
  return day.format(
    day.isSame(Date.now(), 'year') ? 'dddd D MMMM' : 'D MMMM YYYY',
  );
}

const renderHeader = ({dayStart, contactCount}) => (
  <SectionHeader
    title={joinParts(
      formatUtcDay(dayStart),
      formatCount(contactCount, 'contact'),
    )}
  />
);

/** `selectedIds` is null outside selection mode, which a long press enters. */
const ContactList = ({
  items,
  scrollResetKey,
  selectedIds,
  onSelectionChange,
}) => {
  const navigation = useNavigation();

  const toggleSelection = useCallback(
    contactId => {
      const nextIds = new Set(selectedIds);
      if (!nextIds.delete(contactId)) {
        nextIds.add(contactId);
      }
      onSelectionChange(nextIds);
    },
    [selectedIds, onSelectionChange],
  );
  const openContact = useCallback(
    contactId => navigation.navigate(Route.CONTACT_FORM, {contactId}),
    [navigation],
  );

  const renderRow = contact => (
    <ContactRow
      contact={contact}
      isSelected={selectedIds?.has(contact.id)}
      onPress={selectedIds ? toggleSelection : openContact}
      onLongPress={toggleSelection}
    />
  );

  return (
    <CardList
      items={items}
      isHeader={isDayHeader}
      renderHeader={renderHeader}
      renderRow={renderRow}
      scrollResetKey={scrollResetKey}
      bottomPadding={BOTTOM_PADDING}
    />
  );
};

export default ContactList;
