import {useDeviceSettings} from '../../hooks/useSettings';
import {MAX_GAIN_DB} from '../../radio/constants';
import Stepper from '../form/Stepper';
import ListGroup from '../list/ListGroup';

const LABELS_BY_SETTING = {
  microphoneGainDb: 'Microphone gain',
  receiveGainDb: 'Receive gain',
};

const formatGain = gainDb => `${gainDb > 0 ? '+' : ''}${gainDb} dB`;

const GainControls = () => {
  const [deviceSettings, updateDeviceSettings] = useDeviceSettings();
  return (
    <ListGroup>
      {Object.entries(LABELS_BY_SETTING).map(([setting, label]) => (
        <Stepper
          key={setting}
          label={label}
          value={deviceSettings[setting]}
          minimum={-MAX_GAIN_DB}
          maximum={MAX_GAIN_DB}
          step={2}
          formatValue={formatGain}
          onChange={gainDb => updateDeviceSettings({[setting]: gainDb})}
        />
      ))}
    </ListGroup>
  );
};

export default GainControls;
