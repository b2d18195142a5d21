import Badge from '../../components/Badge';
import Column from '../../components/Column';
import Row from '../../components/Row';
import SecondaryText from '../../components/SecondaryText';
import {useTheme} from '../../context/ThemeContext';
import {ReportStatus, SyncState} from '../../services/constants';
import {joinParts} from '../../utils/formatText';
import {formatDateTime} from '../../utils/formatTime';

const UNSENT_BADGE = {label: 'Waiting to send', tone: 'warning'};
const BADGES_BY_STATUS = {
  [ReportStatus.OPEN]: {label: 'Open', tone: 'accent'},
  [ReportStatus.ANSWERED]: {label: 'Answered', tone: 'receive'},
  [ReportStatus.CLOSED]: {label: 'Closed', tone: 'textSecondary'},
};

const ReportHeading = ({
  report: {status, syncState, callsign, createdAt, logAttached},
}) => {
  const {colors} = useTheme();
  const {label, tone} =
    syncState === SyncState.PENDING ? UNSENT_BADGE : BADGES_BY_STATUS[status];

  return (
    <Row>
      <Column isFlexible>
        <SecondaryText>
          {joinParts(
            callsign,
            formatDateTime(createdAt),
            logAttached && 'with log',
          )}
        </SecondaryText>
      </Column>
      <Badge label={label} color={colors[tone]} />
    </Row>
  );
};

export default ReportHeading;
