import {useEffect, useState} from 'react';
import Banner from '../../../components/Banner';
import LinkRow from '../../../components/list/LinkRow';
import ListGroup from '../../../components/list/ListGroup';
import SkeletonRows from '../../../components/list/SkeletonRows';
import SecondaryText from '../../../components/SecondaryText';
import Sheet from '../../../components/Sheet';

const BluetoothScanSheet = ({button, onSelect, onClose}) => {
  const [devices, setDevices] = useState([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }
    const addDevice = device =>
      setDevices(current =>
        !device.name || current.some(({id}) => id === device.id)
          ? current
          : [...current, device],
      );
    return button.startScan({
      onDevice: addDevice,
      onError: () => setHasFailed(true),
    });
  }, [button, hasFailed]);

  return (
    <Sheet title="Pair a button" onClose={onClose}>
      <SecondaryText>
        Press the button to wake it, then choose it here. PTT-Z, Pryme, Aina and
        Anytone buttons work.
      </SecondaryText>
      {hasFailed && (
        <Banner
          tone="error"
          message="The search stopped. Check that Bluetooth is on."
          action={{label: 'Retry', onPress: () => setHasFailed(false)}}
        />
      )}
      {!hasFailed && devices.length === 0 && (
        <SkeletonRows label="Searching for buttons" rowCount={2} />
      )}
      <ListGroup>
        {devices.map(device => (
          <LinkRow
            key={device.id}
            icon="bluetooth"
            label={device.name}
            onPress={() => onSelect(device)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
};

export default BluetoothScanSheet;
