import Button from '../../components/Button';
import Footer from '../../components/Footer';
import {useServices} from '../../context/ServicesContext';
import {useObservable} from '../../hooks/useObservable';

/** Shown while several of `entries` are unlogged, which `onPress` receives. */
const CheckInButton = ({entries, isFooter = false, onPress}) => {
  const {logbook} = useServices();
  useObservable(logbook.state);
  const unloggedEntries = entries.filter(
    entry => entry.callsign && !logbook.isLogged(entry),
  );
  if (unloggedEntries.length < 2) {
    return null;
  }

  const button = (
    <Button
      variant="secondary"
      icon="playlist-plus"
      label="Log check-ins"
      onPress={() => onPress(unloggedEntries)}
    />
  );
  return isFooter ? <Footer>{button}</Footer> : button;
};

export default CheckInButton;
