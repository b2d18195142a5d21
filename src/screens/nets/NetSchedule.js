import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import Column from '../../components/Column';
import CardList from '../../components/list/CardList';
import LiveNetCard from '../../components/nets/LiveNetCard';
import NetRow from '../../components/nets/NetRow';
import SectionHeader from '../../components/SectionHeader';
import {Route} from '../../navigation/constants';
import {spacing} from '../../theme/spacing';

const DAY_FORMATS = {
  sameDay: '[Later today]',
  nextDay: '[Tomorrow]',
  nextWeek: 'dddd D MMMM',
  sameElse: 'dddd D MMMM',
};

const isDayHeader = item => item.title !== undefined;
const renderRow = occurrence => <NetRow occurrence={occurrence} />;

function insertDayHeaders(occurrences, currentTime) {
  return occurrences.flatMap((occurrence, index) =>
    occurrence.date === occurrences[index - 1]?.date
      ? [occurrence]
      : [
          {
            id: occurrence.date,
            title: moment(occurrence.startsAt).calendar(
              currentTime,
              DAY_FORMATS,
            ),
          },
          occurrence,
        ],
  );
}

const NetSchedule = ({occurrences, currentTime, ...listProps}) => {
  const navigation = useNavigation();
  const liveOccurrences = occurrences.filter(
    ({startsAt}) => startsAt <= currentTime,
  );
  const items = insertDayHeaders(
    occurrences.slice(liveOccurrences.length),
    currentTime,
  );
  const plansAction = {
    label: 'My plans',
    onPress: () => navigation.navigate(Route.PLANS),
  };

  return (
    <CardList
      items={items}
      isHeader={isDayHeader}
      renderHeader={header => (
        <SectionHeader
          title={header.title}
          action={header === items[0] && plansAction}
        />
      )}
      renderRow={renderRow}
      ListHeaderComponent={
        <Column gap="sm" style={styles.liveNets}>
          {liveOccurrences.map(occurrence => (
            <LiveNetCard
              key={occurrence.id}
              occurrence={occurrence}
              currentTime={currentTime}
            />
          ))}
        </Column>
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  liveNets: {paddingBottom: spacing.sm},
});

export default NetSchedule;
