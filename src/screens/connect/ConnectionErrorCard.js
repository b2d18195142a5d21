import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import Button from '../../components/Button';
import {useServices} from '../../context/ServicesContext';
import {useSettings} from '../../hooks/useSettings';
import {describeConnectionError} from '../../messages/connectionMessages';
import {describeNamedTarget} from '../../messages/targetMessages';
import {ErrorCode} from '../../radio/constants';
import {ProxyMode} from '../../services/radio/constants';
import {selectConnection} from '../../store/connectionSlice';
import StatusCard from './StatusCard';

const ConnectionErrorCard = () => {
  const navigation = useNavigation();
  const {radio} = useServices();
  const [, updateSettings] = useSettings();
  const {error, target} = useSelector(selectConnection);
  const {title, message, actionLabel, route} = describeConnectionError(
    error,
    target,
  );
  const offersProxy = error.code === ErrorCode.NO_DIRECT_ANSWER;

  const handleUseProxy = async () => {
    await updateSettings({echoLinkProxyMode: ProxyMode.PUBLIC});
    radio.reconnect();
  };

  return (
    <StatusCard
      icon="alert-circle-outline"
      tone="error"
      title={title}
      subtitle={describeNamedTarget(target)}
      message={message}>
      {offersProxy && (
        <Button label="Use a public proxy" onPress={handleUseProxy} />
      )}
      {route && (
        <Button
          label={actionLabel}
          onPress={() => navigation.navigate(...route)}
        />
      )}
      <Button
        variant={route || offersProxy ? 'secondary' : 'primary'}
        label="Try again"
        onPress={radio.reconnect}
      />
      <Button variant="secondary" label="Dismiss" onPress={radio.disconnect} />
    </StatusCard>
  );
};

export default ConnectionErrorCard;
