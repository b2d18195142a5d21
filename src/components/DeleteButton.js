import {useDisclosure} from '../hooks/useDisclosure';
import ConfirmSheet from './ConfirmSheet';
import IconButton from './IconButton';

/** An icon button that asks before it calls `onConfirm`. */
const DeleteButton = ({label, message, onConfirm}) => {
  const sheet = useDisclosure();
  return (
    <>
      <IconButton
        icon="delete-outline"
        tone="error"
        label={label}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title={`${label}?`}
          message={message}
          confirmLabel={label}
          onConfirm={onConfirm}
          onClose={sheet.close}
        />
      )}
    </>
  );
};

export default DeleteButton;
