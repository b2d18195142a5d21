import {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import ProgressRing from '../../components/ProgressRing';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import SectionHeader from '../../components/SectionHeader';
import {useServices} from '../../context/ServicesContext';
import {useObservable} from '../../hooks/useObservable';
import {getAwardTitle} from '../../messages/awardMessages';
import {AwardKind} from '../../services/constants';
import {spacing} from '../../theme/spacing';
import {formatInteger, joinSpokenParts} from '../../utils/formatText';
import {formatLongDate} from '../../utils/formatTime';

const SECTIONS = [
  {kind: AwardKind.DISTANCE, title: 'Distance', icon: 'map-marker-distance'},
  {kind: AwardKind.GRID, title: 'Grid squares', icon: 'grid'},
  {kind: AwardKind.COUNTRY, title: 'Countries', icon: 'earth'},
  {kind: AwardKind.TIME, title: 'Time on air', icon: 'timer-outline'},
];

// Rounding down keeps a locked badge from reading as complete.
function formatProgress({kind, value, threshold}) {
  const valueText =
    kind === AwardKind.TIME
      ? Math.floor(value * 10) / 10
      : formatInteger(Math.floor(value));
  return `${valueText} of ${formatInteger(threshold)}`;
}

const getBadgeProps = award => ({
  accessible: true,
  role: 'group',
  'aria-label': joinSpokenParts(
    `${getAwardTitle(award)} badge`,
    award.earnedAt ? 'earned' : `locked, ${formatProgress(award)}`,
  ),
});

const AwardRing = ({award: {earnedAt, progress}, icon}) => (
  <ProgressRing
    size={64}
    strokeWidth={5}
    fraction={earnedAt ? 1 : progress}
    tone={earnedAt ? 'warning' : 'accent'}>
    <Icon name={icon} size={30} tone={earnedAt ? 'warning' : 'textSecondary'} />
  </ProgressRing>
);

const FirstContactCard = ({award}) => {
  const {earnedAt, callsign} = award;
  return (
    <Card
      tone={earnedAt ? 'warning' : 'border'}
      isTinted={Boolean(earnedAt)}
      {...getBadgeProps(award)}>
      <Row gap="md">
        <AwardRing award={award} icon="trophy" />
        <Column isFlexible>
          <AppText variant="heading">{getAwardTitle(award)}</AppText>
          <SecondaryText>
            {earnedAt
              ? `Earned ${formatLongDate(earnedAt)}${callsign ? ` with ${callsign}` : ''}`
              : 'Log one contact to earn it'}
          </SecondaryText>
        </Column>
      </Row>
    </Card>
  );
};

const AwardTile = ({award, icon}) => (
  <Card style={styles.tile} {...getBadgeProps(award)}>
    <AwardRing award={award} icon={icon} />
    <Column>
      <AppText variant="secondaryStrong" isCentered>
        {getAwardTitle(award)}
      </AppText>
      <SecondaryText isCentered>
        {award.earnedAt ? 'Earned' : formatProgress(award)}
      </SecondaryText>
    </Column>
  </Card>
);

const AwardsScreen = () => {
  const awards = useObservable(useServices().awards.list);
  const earnedCount = awards.filter(({earnedAt}) => earnedAt).length;

  return (
    <Screen
      title="Awards"
      headerActions={
        <SecondaryText
          style={
            styles.count
          }>{`${earnedCount} of ${awards.length}`}</SecondaryText>
      }>
      <ScrollContent tabIndex={0}>
        <FirstContactCard
          award={awards.find(({kind}) => kind === AwardKind.FIRST)}
        />
        {SECTIONS.map(({kind, title, icon}) => (
          <Fragment key={kind}>
            <SectionHeader title={title} />
            <Row>
              {awards
                .filter(award => award.kind === kind)
                .map(award => (
                  <AwardTile key={award.code} award={award} icon={icon} />
                ))}
            </Row>
          </Fragment>
        ))}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  count: {marginRight: spacing.sm},
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});

export default AwardsScreen;
