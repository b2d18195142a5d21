import {useState} from 'react';
import Icon from '../../components/Icon';
import CardList from '../../components/list/CardList';
import NetRow from '../../components/nets/NetRow';
import NoResults from '../../components/NoResults';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import Toolbar from '../../components/Toolbar';
import {useNets} from '../../hooks/useNets';
import {Route} from '../../navigation/constants';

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
      <Toolbar>
        <SearchField
          label="Search nets to plan"
          placeholder="Name, network or day"
          value={query}
          onChange={setQuery}
        />
      </Toolbar>
      {occurrences.length > 0 ? (
        <CardList
          items={occurrences}
          renderRow={renderRow}
          scrollResetKey={query}
        />
      ) : (
        <NoResults
          query={query}
          action={{
            label: 'Add your own net',
            onPress: () => navigation.navigate(Route.NET_FORM),
          }}
        />
      )}
    </Screen>
  );
};

export default NetPickerScreen;
