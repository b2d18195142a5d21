import {getErrorMessage} from '../messages/errorMessages';
import {ErrorCode} from '../services/constants';
import Button from './Button';
import EmptyState from './EmptyState';

const LoadFailure = ({title, errorCode, isRetrying, onRetry}) => {
  const isOffline = errorCode === ErrorCode.OFFLINE;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'error'}
      title={title}
      message={getErrorMessage({code: errorCode})}>
      <Button label="Try again" isBusy={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
};

export default LoadFailure;
