import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import LiveText from '../../components/LiveText';
import SecondaryText from '../../components/SecondaryText';
import TextButton from '../../components/TextButton';
import {useServices} from '../../context/ServicesContext';
import {useObservable} from '../../hooks/useObservable';
import {PttMode} from '../../hooks/usePtt';
import {NoticeCode} from '../../radio/constants';
import {selectTalker} from '../../store/heardSlice';
import {FIXED_SIZE_FONT_SCALE} from '../../theme/typography';
import {getStationLabel} from '../../utils/getStationLabel';

const TEXTS_BY_NOTICE = {
  [NoticeCode.KEY_UP_TO_JOIN]: 'Key up once to join this talkgroup',
  [NoticeCode.RECEIVE_ONLY]: 'This reflector lets your callsign listen only',
};

const HintText = props => (
  <SecondaryText
    isCentered
    maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
    {...props}
  />
);

const MicrophoneHint = ({label}) => {
  const {radio, permissions} = useServices();
  const {microphone: status} = useObservable(permissions.statuses);
  if (status === 'granted') {
    return (
      <TextButton
        label="Microphone unavailable. Try again"
        onPress={radio.retryMicrophone}
      />
    );
  }
  const needsSiteSettings =
    status === 'blocked' && !permissions.canOpenSettings;
  return (
    <TextButton
      label={
        needsSiteSettings ? 'Allow it in site settings, then try again' : label
      }
      onPress={radio.retryMicrophone}
    />
  );
};

const ReadyHint = () => {
  const {radio, pttSources} = useServices();
  const noticeText = TEXTS_BY_NOTICE[useObservable(radio.linkNotice)];
  if (noticeText) {
    return (
      <LiveText
        isAlert
        isCentered
        variant="secondary"
        tone="warning"
        maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}>
        {noticeText}
      </LiveText>
    );
  }
  return (
    <HintText>
      {pttSources.hardwareKey?.hasDefaultKey
        ? 'Or hold the space bar'
        : 'Ready when you are'}
    </HintText>
  );
};

/** The line under PTT: what to do next, or the link that unlocks it. */
const PttHint = ({ptt: {mode, gate, isToggle}}) => {
  const navigation = useNavigation();
  const talker = useSelector(selectTalker);

  switch (mode) {
    case PttMode.LOCKED:
      return gate.route ? (
        <TextButton
          label={gate.actionLabel}
          onPress={() => navigation.navigate(...gate.route)}
        />
      ) : (
        <MicrophoneHint label={gate.actionLabel} />
      );
    case PttMode.TRANSMITTING:
      return (
        <HintText>{isToggle ? 'Tap to listen' : 'Release to listen'}</HintText>
      );
    case PttMode.BUSY:
      return (
        <HintText>{`Wait for ${(talker && getStationLabel(talker)) ?? 'the other station'} to finish`}</HintText>
      );
    case PttMode.READY:
      return <ReadyHint />;
    default:
      return <HintText>You can talk once connected</HintText>;
  }
};

export default PttHint;
