import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import Footer from '../../components/Footer';
import Icon from '../../components/Icon';
import ListGroup from '../../components/list/ListGroup';
import PressableRow from '../../components/list/PressableRow';
import TargetLine from '../../components/connection/TargetLine';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import {useServices} from '../../context/ServicesContext';
import {useObservable} from '../../hooks/useObservable';
import {Route} from '../../navigation/constants';
import {joinSpokenParts} from '../../utils/formatText';
import {formatDateTime, formatShortDate} from '../../utils/formatTime';

const PlanRow = ({plan: {net, date, startsAt, notes}, onPress}) => {
  const title = net?.name ?? 'A net that is no longer listed';
  const dateText = startsAt ? formatDateTime(startsAt) : formatShortDate(date);

  return (
    <PressableRow
      spokenLabel={joinSpokenParts(title, dateText, notes)}
      onPress={onPress}>
      <Column isFlexible gap="xs">
        <AppText variant="sectionLabel" tone="accent">
          {dateText}
        </AppText>
        <AppText variant="bodyStrong">{title}</AppText>
        {net && <TargetLine target={net} />}
        {notes && <SecondaryText numberOfLines={3}>{notes}</SecondaryText>}
      </Column>
      <Icon name="chevron-right" size={20} />
    </PressableRow>
  );
};

const PlansScreen = ({navigation}) => {
  const plans = useObservable(useServices().plans.list);
  const planButton = (
    <Button
      icon="calendar-edit"
      label="Plan a net"
      onPress={() => navigation.navigate(Route.NET_PICKER)}
    />
  );

  return (
    <Screen title="My plans">
      {plans.length === 0 ? (
        <EmptyState
          icon="calendar-check-outline"
          title="No plans yet"
          message="Pick a net and a date, and keep your notes ready for it.">
          {planButton}
        </EmptyState>
      ) : (
        <>
          <ScrollContent>
            <ListGroup>
              {plans.map(plan => (
                <PlanRow
                  key={plan.id}
                  plan={plan}
                  onPress={() =>
                    navigation.navigate(Route.PLAN_FORM, {
                      netId: plan.netId,
                      planId: plan.id,
                    })
                  }
                />
              ))}
            </ListGroup>
          </ScrollContent>
          <Footer>{planButton}</Footer>
        </>
      )}
    </Screen>
  );
};

export default PlansScreen;
