import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import HeardList from '../../components/connection/HeardList';
import ListLayout from '../../components/list/ListLayout';
import Row from '../../components/Row';
import SecondaryText from '../../components/SecondaryText';
import {useIsLandscapePhone} from '../../hooks/useIsLandscapePhone';
import {Route} from '../../navigation/constants';
import {getNetwork} from '../../radio/networks';
import {selectActiveTarget} from '../../store/connectionSlice';
import {selectHeardEntries, selectHeardTarget} from '../../store/heardSlice';
import {formatCount} from '../../utils/formatText';
import CheckInButton from './CheckInButton';
import CheckInSheet from './CheckInSheet';

const NobodyHeard = ({navigation}) => {
  const target = useSelector(selectActiveTarget);
  if (!target) {
    return (
      <EmptyState
        icon="ear-hearing"
        title="No one heard yet"
        message="Connect somewhere, and each station that talks is listed here.">
        <Button
          label="Browse directory"
          onPress={() => navigation.navigate(Route.DIRECTORY)}
        />
      </EmptyState>
    );
  }
  const {label, namesTalker} = getNetwork(target.network);
  return namesTalker ? (
    <EmptyState
      icon="ear-hearing"
      title="No one heard yet"
      message={`Stations appear here as they talk on ${target.name}.`}>
      <Button
        variant="secondary"
        label="Go to Connect"
        onPress={() => navigation.navigate(Route.CONNECT)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="ear-hearing"
      title="No callsigns here"
      message={`${label} doesn’t say who is talking, so log contacts by hand.`}>
      <Button
        label="Add contact"
        onPress={() => navigation.navigate(Route.CONTACT_FORM)}
      />
    </EmptyState>
  );
};

const HeardScreen = ({navigation}) => {
  const target = useSelector(selectHeardTarget);
  const entries = useSelector(selectHeardEntries);
  const isLandscapePhone = useIsLandscapePhone();
  // The sheet keeps the stations it opened with, so its rows do not move.
  const [checkInEntries, setCheckInEntries] = useState(null);
  const checkInButton = (
    <CheckInButton
      entries={entries}
      isFooter={!isLandscapePhone}
      onPress={setCheckInEntries}
    />
  );

  return (
    <ListLayout
      controls={
        <>
          <Row style={styles.heading}>
            <Column style={styles.title}>
              <AppText variant="bodyStrong" numberOfLines={1}>
                {target?.name ?? 'Not connected'}
              </AppText>
              <SecondaryText>
                {formatCount(entries.length, 'station')}
              </SecondaryText>
            </Column>
            <Row>
              <Chip
                icon="map-outline"
                label="Map"
                onPress={() => navigation.navigate(Route.MAP)}
              />
              <Chip
                icon="play-circle-outline"
                label="Recordings"
                onPress={() => navigation.navigate(Route.RECORDINGS)}
              />
            </Row>
          </Row>
          {isLandscapePhone && checkInButton}
        </>
      }>
      {entries.length === 0 ? (
        <NobodyHeard navigation={navigation} />
      ) : (
        <HeardList entries={entries} />
      )}
      {!isLandscapePhone && checkInButton}
      {checkInEntries && (
        <CheckInSheet
          entries={checkInEntries}
          onClose={() => setCheckInEntries(null)}
        />
      )}
    </ListLayout>
  );
};

const styles = StyleSheet.create({
  heading: {flexWrap: 'wrap'},
  title: {flex: 1, minWidth: 100},
});

export default HeardScreen;
