import {useEffect, useState} from 'react';
import SecondaryText from '../../components/SecondaryText';
import {useServices} from '../../context/ServicesContext';

const WINDOW_MS = 2000;
// On the meter's scale, where 0 is -60 dBFS and 1 is full scale.
const SILENT_LEVEL = 0.2;
const QUIET_LEVEL = 0.45;
const LOUD_LEVEL = 0.9;

function getAdvice(peakLevel) {
  if (peakLevel < SILENT_LEVEL) {
    return 'No sound from the microphone';
  }
  if (peakLevel < QUIET_LEVEL) {
    return 'A little quiet. Speak closer';
  }
  return peakLevel > LOUD_LEVEL
    ? 'A little loud. Speak farther away'
    : 'Microphone level is good';
}

const MicrophoneAdvice = () => {
  const {level} = useServices().radio;
  const [advice, setAdvice] = useState('Go ahead');

  useEffect(() => {
    let peakLevel = 0;
    const unsubscribe = level.subscribe(value => {
      peakLevel = Math.max(peakLevel, value);
    });
    const timer = setInterval(() => {
      setAdvice(getAdvice(peakLevel));
      peakLevel = level.getValue();
    }, WINDOW_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [level]);

  return <SecondaryText numberOfLines={1}>{advice}</SecondaryText>;
};

export default MicrophoneAdvice;
