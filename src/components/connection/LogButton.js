import {useIsLogged} from '../../hooks/useIsLogged';
import {useLogStations} from '../../hooks/useLogStations';
import {spellCallsign} from '../../utils/formatText';
import Button from '../Button';
import IconButton from '../IconButton';

/** Logs the heard `entry` in one press. It stays mounted afterwards, so focus is not lost. */
const LogButton = ({entry, isCompact = false}) => {
  const isLogged = useIsLogged(entry);
  const logStations = useLogStations();
  const label = isLogged ? 'Logged' : 'Log';
  const spokenLabel = `${label} ${spellCallsign(entry.callsign)}`;
  const buttonProps = {
    icon: isLogged ? 'check' : 'plus',
    onPress: () => logStations([entry]),
  };

  return isCompact ? (
    <IconButton
      variant={isLogged ? 'plain' : 'raised'}
      tone={isLogged ? 'receive' : 'text'}
      label={spokenLabel}
      {...buttonProps}
    />
  ) : (
    <Button
      variant="secondary"
      label={label}
      aria-label={spokenLabel}
      {...buttonProps}
    />
  );
};

export default LogButton;
