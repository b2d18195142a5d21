import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import CardList from '../../components/list/CardList';
import Screen from '../../components/Screen';
import SecondaryText from '../../components/SecondaryText';
import {useServices} from '../../context/ServicesContext';
import {useObservable} from '../../hooks/useObservable';
import {useOpenTab} from '../../hooks/useOpenTab';
import {Route} from '../../navigation/constants';
import {spacing} from '../../theme/spacing';
import {formatCount} from '../../utils/formatText';
import RecordingRow from './RecordingRow';

const renderRow = recording => <RecordingRow recording={recording} />;

const RecordingsScreen = () => {
  const {recordings, player} = useServices();
  const list = useObservable(recordings.list);
  const openTab = useOpenTab();
  useEffect(() => () => player.stop(), [player]);

  return (
    <Screen title="Recordings">
      {list.length === 0 ? (
        <EmptyState
          icon="record-circle-outline"
          title="No recordings yet"
          message="Press Record while connected to keep both sides of a contact.">
          <Button
            label="Go to Connect"
            onPress={() => openTab(Route.CONNECT)}
          />
        </EmptyState>
      ) : (
        <CardList
          items={list}
          renderRow={renderRow}
          ListHeaderComponent={
            <SecondaryText
              style={
                styles.summary
              }>{`${formatCount(list.length, 'recording')}, kept on this device only`}</SecondaryText>
          }
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {paddingVertical: spacing.md},
});

export default RecordingsScreen;
