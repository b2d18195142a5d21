import LinkRow from '../../../components/list/LinkRow';
import ListGroup from '../../../components/list/ListGroup';
import SecondaryText from '../../../components/SecondaryText';
import SectionHeader from '../../../components/SectionHeader';
import {useObservable} from '../../../hooks/useObservable';

const BackgroundSection = ({backgroundPtt}) => {
  const isEnabled = useObservable(backgroundPtt.isEnabled);
  return (
    <>
      <SectionHeader title="In other apps" />
      <ListGroup>
        <LinkRow
          icon="flip-to-back"
          label="Background PTT"
          description={`Turn it ${isEnabled ? 'off' : 'on'} in Accessibility settings, under Overlink background PTT.`}
          value={isEnabled ? 'On' : 'Off'}
          valueTone={isEnabled ? 'receive' : undefined}
          onPress={backgroundPtt.openSettings}
        />
      </ListGroup>
      <SecondaryText>
        This accessibility service lets your learned key work while another app
        or the lock screen is showing. It handles only that key, logs nothing
        and sends nothing off this phone.
      </SecondaryText>
    </>
  );
};

export default BackgroundSection;
