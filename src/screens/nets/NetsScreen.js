import {useMemo, useState} from 'react';
import moment from 'moment';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListLayout from '../../components/list/ListLayout';
import MenuSheet from '../../components/MenuSheet';
import NoResults from '../../components/NoResults';
import SearchField from '../../components/SearchField';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNets} from '../../hooks/useNets';
import {Route} from '../../navigation/constants';
import DayStrip from './DayStrip';
import NetSchedule from './NetSchedule';
import NetsFallback from './NetsFallback';
import ReminderBanner from './ReminderBanner';

const NetsScreen = ({navigation}) => {
  const {nets, netsState, currentTime} = useNets();
  const [query, setQuery] = useState('');
  const [dayOffset, setDayOffset] = useState(0);
  const menu = useDisclosure();

  const isSearching = query.trim() !== '';
  const selectedDay = moment(currentTime).add(dayOffset, 'days');
  // A net that started yesterday and is still on belongs to today.
  const isOnSelectedDay = ({startsAt}) =>
    selectedDay.isSame(Math.max(startsAt, currentTime), 'day');
  const weekOccurrences = useMemo(
    () =>
      netsState.nets.length > 0
        ? nets.listOccurrences({now: currentTime, query})
        : [],
    [nets, netsState.nets, currentTime, query],
  );
  const occurrences = isSearching
    ? weekOccurrences
    : weekOccurrences.filter(isOnSelectedDay);
  const hasNets = netsState.nets.length > 0;
  const handleRefresh = () => nets.refresh();
  const addNetAction = {
    icon: 'plus',
    label: 'Add your own net',
    onPress: () => navigation.navigate(Route.NET_FORM),
  };

  const renderContent = () => {
    if (occurrences.length > 0) {
      return (
        <NetSchedule
          occurrences={occurrences}
          currentTime={currentTime}
          scrollResetKey={`${dayOffset} ${query}`}
          refreshing={netsState.isRefreshing}
          onRefresh={handleRefresh}
        />
      );
    }
    return (
      <NetsFallback>
        {isSearching ? (
          <NoResults query={query} action={addNetAction} />
        ) : (
          <EmptyState
            icon="calendar-blank-outline"
            title={dayOffset === 0 ? 'No more nets today' : 'No nets that day'}
            message="Pick another day, or add a net that you know of.">
            <Button variant="secondary" {...addNetAction} />
          </EmptyState>
        )}
      </NetsFallback>
    );
  };

  return (
    <ListLayout
      controls={
        <>
          <SearchField
            label="Search nets"
            placeholder="Name, network or day"
            value={query}
            onChange={setQuery}>
            <IconButton
              variant="outlined"
              icon="calendar-plus"
              label="Plan or add a net"
              onPress={menu.open}
            />
          </SearchField>
          {!isSearching && (
            <DayStrip
              currentTime={currentTime}
              dayOffset={dayOffset}
              onChange={setDayOffset}
            />
          )}
          <ReminderBanner />
          {hasNets && netsState.errorCode && (
            <Banner
              icon="cloud-off-outline"
              message="Couldn’t update. Showing saved nets."
              action={{label: 'Retry', onPress: handleRefresh}}
            />
          )}
        </>
      }>
      {renderContent()}
      {menu.isOpen && (
        <MenuSheet
          title="Nets"
          onClose={menu.close}
          items={[
            {
              icon: 'calendar-edit',
              label: 'Plan a net',
              onPress: () => navigation.navigate(Route.NET_PICKER),
            },
            {
              icon: 'calendar-check-outline',
              label: 'My plans',
              onPress: () => navigation.navigate(Route.PLANS),
            },
            addNetAction,
          ]}
        />
      )}
    </ListLayout>
  );
};

export default NetsScreen;
