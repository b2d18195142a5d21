import {useCurrentTime} from '../../hooks/useCurrentTime';
import {formatTimer} from '../../utils/formatTime';
import AppText from '../AppText';

/** A running timer. It renders alone, and screen readers skip it so that it never chatters. */
const ElapsedTime = ({startedAt, ...textProps}) => (
  <AppText aria-hidden variant="monoSmallStrong" {...textProps}>
    {formatTimer((useCurrentTime(500) - startedAt) / 1000)}
  </AppText>
);

export default ElapsedTime;
