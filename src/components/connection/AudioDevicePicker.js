import {useServices} from '../../context/ServicesContext';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useObservable} from '../../hooks/useObservable';
import {ROUTE_DESCRIPTIONS} from '../../messages/audioMessages';
import Field from '../form/Field';
import RadioList from '../list/RadioList';

function getRouteOption({id, type, name}) {
  const {label, icon} = ROUTE_DESCRIPTIONS[type];
  return {value: id, label: name || label, icon};
}

const getMicrophoneOption = ({id, name}) => ({
  value: id,
  label: name,
  icon: 'microphone-outline',
});

const DeviceList = ({label, devices, getOption, onSelect}) => {
  const {available, currentId} = useObservable(devices);
  const showError = useErrorToast();

  return (
    <Field
      label={label}
      hint={available.length === 0 && 'The system’s default is in use.'}>
      <RadioList
        label={label}
        options={available.map(getOption)}
        value={currentId}
        onChange={id => onSelect(id).catch(showError)}
      />
    </Field>
  );
};

const AudioDevicePicker = () => {
  const {routes, microphones, selectRoute, selectMicrophone} =
    useServices().radio.audioRouting;
  return (
    <>
      <DeviceList
        label="Listen through"
        devices={routes}
        getOption={getRouteOption}
        onSelect={selectRoute}
      />
      {microphones && (
        <DeviceList
          label="Microphone"
          devices={microphones}
          getOption={getMicrophoneOption}
          onSelect={selectMicrophone}
        />
      )}
    </>
  );
};

export default AudioDevicePicker;
