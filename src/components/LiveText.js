import {useEffect, useRef} from 'react';
import {useServices} from '../context/ServicesContext';
import AppText from './AppText';

/** Text that a screen reader speaks when it changes and, if `isAlert`, when it appears. */
const LiveText = ({isAlert = false, children: text, ...textProps}) => {
  const {announcer} = useServices();
  const spokenTextRef = useRef(isAlert ? null : text);

  // iOS has no live regions, so phones announce; the PC's screen reader reads the region.
  useEffect(() => {
    if (text !== spokenTextRef.current && announcer.canDetectScreenReader) {
      announcer.announceToScreenReader(text);
    }
    spokenTextRef.current = text;
  }, [announcer, text]);

  return (
    <AppText role={isAlert ? 'alert' : 'status'} {...textProps}>
      {text}
    </AppText>
  );
};

export default LiveText;
