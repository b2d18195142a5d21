import {useCurrentTime} from '../hooks/useCurrentTime';
import {formatTimeAgo} from '../utils/formatTime';
import SecondaryText from './SecondaryText';

const UPDATE_INTERVAL_MS = 20_000;

const TimeAgo = ({timestamp, prefix = '', ...textProps}) => (
  <SecondaryText {...textProps}>
    {prefix + formatTimeAgo(timestamp, useCurrentTime(UPDATE_INTERVAL_MS))}
  </SecondaryText>
);

export default TimeAgo;
