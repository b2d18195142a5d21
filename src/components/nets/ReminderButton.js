import {StyleSheet} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useObservable} from '../../hooks/useObservable';
import {radii, sizes} from '../../theme/spacing';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import ReminderSheet from './ReminderSheet';

const ReminderButton = ({net}) => {
  const leadMin = useObservable(useServices().reminders.state).leadMinByNetId[
    net.id
  ];
  const sheet = useDisclosure();

  return (
    <>
      <Touchable
        aria-label={
          leadMin
            ? `Reminder for ${net.name}, ${leadMin} min before`
            : `Remind me of ${net.name}`
        }
        onPress={sheet.open}
        style={styles.button}>
        <Icon
          name={leadMin ? 'bell-ring' : 'bell-outline'}
          size={24}
          tone={leadMin ? 'accent' : 'textSecondary'}
        />
        {leadMin && (
          <AppText variant="caption" tone="accent">
            {`${leadMin} min`}
          </AppText>
        )}
      </Touchable>
      {sheet.isOpen && (
        <ReminderSheet net={net} savedLeadMin={leadMin} onClose={sheet.close} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});

export default ReminderButton;
