import {useState} from 'react';
import Icon from '../../components/Icon';
import CardList from '../../components/list/CardList';
import ListLayout from '../../components/list/ListLayout';
import NetRow from '../../components/nets/NetRow';
import NoResults from '../../components/NoResults';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import {useNets} from '../../hooks/useNets';
import {Route} from '../../navigation/constants';
import NetsFallback from './NetsFallback';

const NetPickerScreen = ({navigation}) => {
  const {nets, currentTime} = useNets();
  const [query, setQuery] = useState('');
  const occurrences = nets.searchNets({now: currentTime, query});

  const renderRow = occurrence => (
    <NetRow
      showsWeekday
      occurrence={occurrence}
      accessory={<Icon name="chevron-right" />}
      onPress={() =>
        navigation.replace(Route.PLAN_FORM, {netId: occurrence.net.id})
      }
    />
  );

  return (
    <Screen title="Plan a net">
      <ListLayout
        controls={
          <SearchField
            label="Search nets to plan"
            placeholder="Name, network or day"
            value={query}
            onChange={setQuery}
          />
        }>
        {occurrences.length > 0 ? (
          <CardList
            items={occurrences}
            renderRow={renderRow}
            scrollResetKey={query}
          />
        ) : (
          <NetsFallback>
            <NoResults
              query={query}
              action={{
                label: 'Add your own net',
                onPress: () => navigation.navigate(Route.NET_FORM),
              }}
            />
          </NetsFallback>
        )}
      </ListLayout>
    </Screen>
  );
};

export default NetPickerScreen;
