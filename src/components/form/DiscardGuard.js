import {useState} from 'react';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import ConfirmSheet from '../ConfirmSheet';

/** Asks before the screen closes while `hasChanges`. */
const DiscardGuard = ({hasChanges}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        title="Discard changes?"
        message="What you entered here hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};

export default DiscardGuard;
