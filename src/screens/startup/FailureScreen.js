import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';

const FailureScreen = ({onRetry}) => (
  <EmptyState
    icon="alert-circle-outline"
    tone="error"
    title="Something went wrong"
    message="You’re off the air. Your logbook and settings are still saved.">
    <Button label="Try again" onPress={onRetry} />
  </EmptyState>
);

export default FailureScreen;
