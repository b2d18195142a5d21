import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import ElapsedTime from '../../components/connection/ElapsedTime';
import LevelMeter from '../../components/connection/LevelMeter';
import LogButton from '../../components/connection/LogButton';
import Row from '../../components/Row';
import SecondaryText from '../../components/SecondaryText';
import TimeAgo from '../../components/TimeAgo';
import {useServices} from '../../context/ServicesContext';
import {useProfile} from '../../hooks/useAccount';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {selectConnection} from '../../store/connectionSlice';
import {selectLastHeardEntry, selectTalker} from '../../store/heardSlice';
import {sizes, spacing} from '../../theme/spacing';
import {FIXED_SIZE_FONT_SCALE} from '../../theme/typography';
import {joinSpokenParts, spellCallsign} from '../../utils/formatText';
import {describeActivity} from './describeActivity';
import MicrophoneAdvice from './MicrophoneAdvice';

const MAX_LARGE_HEADLINE_LENGTH = 13;
const MAX_LARGE_HEADLINE_LENGTH_BESIDE_LOG = 8;

const TalkerCard = () => {
  const {radio} = useServices();
  const connection = useSelector(selectConnection);
  const talker = useSelector(selectTalker);
  const lastEntry = useSelector(selectLastHeardEntry);
  const {callsign: ownCallsign} = useProfile();
  const isShortWindow = useIsShortWindow();

  const {label, tone, headline, detail, entry} = describeActivity({
    connection,
    talker,
    lastEntry,
    ownCallsign,
  });
  const startedAt = (connection.transmission ?? talker)?.startedAt;
  const isAudible = startedAt !== undefined;
  const isQuiet = tone === 'textSecondary';
  const isHeadlineLong =
    headline.length >
    (entry ? MAX_LARGE_HEADLINE_LENGTH_BESIDE_LOG : MAX_LARGE_HEADLINE_LENGTH);

  return (
    <Card
      tone={isQuiet ? 'border' : tone}
      isTinted={!isQuiet}
      style={[styles.card, isShortWindow && styles.shortCard]}>
      <Row style={styles.statusLine}>
        <AppText variant="sectionLabel" tone={tone}>
          {label}
        </AppText>
        {isAudible && <ElapsedTime key={startedAt} startedAt={startedAt} />}
        {isQuiet && entry && <TimeAgo timestamp={entry.startedAt} />}
      </Row>
      <Row style={styles.stationLine}>
        <Column isFlexible>
          <View
            accessible
            role="group"
            aria-label={joinSpokenParts(
              entry ? spellCallsign(headline) : headline,
              detail,
            )}>
            <AppText
              variant="monoDisplay"
              tone={isAudible ? 'text' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
              style={isHeadlineLong && styles.longHeadline}>
              {headline}
            </AppText>
            {connection.transmission ? (
              <MicrophoneAdvice />
            ) : (
              <SecondaryText numberOfLines={1}>
                {detail || 'No details'}
              </SecondaryText>
            )}
          </View>
        </Column>
        {entry?.callsign && <LogButton entry={entry} />}
      </Row>
      <LevelMeter
        level={radio.level}
        isActive={isAudible}
        tone={tone}
        height={isShortWindow ? 22 : 36}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 6, paddingTop: 14, paddingBottom: spacing.md},
  shortCard: {gap: 0, paddingTop: spacing.sm, paddingBottom: spacing.sm},
  // A constant height keeps PTT from moving between states.
  statusLine: {minHeight: 18, justifyContent: 'space-between'},
  stationLine: {minHeight: sizes.control},
  longHeadline: {fontSize: 24},
});

export default TalkerCard;
