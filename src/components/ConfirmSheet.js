import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';

const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}) => {
  const handleConfirm = () => {
    onClose();
    onConfirm();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText tone="textSecondary">{message}</AppText>
      <Button
        variant="destructive"
        label={confirmLabel}
        onPress={handleConfirm}
      />
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </Sheet>
  );
};

export default ConfirmSheet;
