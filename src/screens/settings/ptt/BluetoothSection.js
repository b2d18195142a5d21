import {useState} from 'react';
import LinkRow from '../../../components/list/LinkRow';
import ListGroup from '../../../components/list/ListGroup';
import SwitchRow from '../../../components/list/SwitchRow';
import PermissionBanner from '../../../components/PermissionBanner';
import SectionHeader from '../../../components/SectionHeader';
import {useServices} from '../../../context/ServicesContext';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {useObservable} from '../../../hooks/useObservable';
import {useDeviceSettings, useSettings} from '../../../hooks/useSettings';
import {BluetoothButtonStatus} from '../../../services/ptt/constants';
import BluetoothScanSheet from './BluetoothScanSheet';

const STATUS_TEXTS = {
  [BluetoothButtonStatus.OFF]: 'Off',
  [BluetoothButtonStatus.CONNECTING]:
    'Looking for it. Press it once to wake it.',
  [BluetoothButtonStatus.CONNECTED]: 'Connected',
  [BluetoothButtonStatus.UNSUPPORTED]:
    'Not a PTT button that Overlink knows. Pair another.',
};

const BluetoothSection = ({button}) => {
  const {permissions} = useServices();
  const status = useObservable(button.status);
  const [{btPttEnabled}, updateSettings] = useSettings();
  const [{bluetoothButton: pairedDevice}] = useDeviceSettings();
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  const scanSheet = useDisclosure();
  const showError = useErrorToast();

  const handleScan = async () => {
    if (await permissions.requestPermission('bluetooth')) {
      scanSheet.open();
    }
    setHasRequestedPermission(true);
  };

  const handlePair = device => {
    scanSheet.close();
    button.pairButton(device).catch(showError);
  };

  return (
    <>
      <SectionHeader
        title="Bluetooth button"
        action={
          pairedDevice && {
            label: 'Forget button',
            onPress: () => button.forgetButton().catch(showError),
          }
        }
      />
      {(hasRequestedPermission || pairedDevice) && (
        <PermissionBanner
          name="bluetooth"
          icon="bluetooth-off"
          message="Overlink needs permission to find Bluetooth buttons."
        />
      )}
      <ListGroup>
        {pairedDevice && (
          <SwitchRow
            icon="bluetooth-connect"
            label={pairedDevice.name}
            description={STATUS_TEXTS[status]}
            value={btPttEnabled}
            onChange={value => updateSettings({btPttEnabled: value})}
          />
        )}
        <LinkRow
          icon="bluetooth"
          label={pairedDevice ? 'Pair another button' : 'Pair a button'}
          onPress={handleScan}
        />
      </ListGroup>
      {scanSheet.isOpen && (
        <BluetoothScanSheet
          button={button}
          onSelect={handlePair}
          onClose={scanSheet.close}
        />
      )}
    </>
  );
};

export default BluetoothSection;
