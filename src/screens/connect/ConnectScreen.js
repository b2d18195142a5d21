import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import ScrollContent from '../../components/ScrollContent';
import {useIsLandscapePhone} from '../../hooks/useIsLandscapePhone';
import {useIsWideLayout} from '../../hooks/useIsWideLayout';
import {ConnectionState} from '../../radio/constants';
import {
  selectActiveTarget,
  selectConnectionState,
} from '../../store/connectionSlice';
import ConnectionErrorCard from './ConnectionErrorCard';
import FavoriteTiles from './FavoriteTiles';
import IdleCard from './IdleCard';
import NextNet from './NextNet';
import RecentlyHeard from './RecentlyHeard';
import SessionPanel from './SessionPanel';

const selectHasFailed = state =>
  selectConnectionState(state) === ConnectionState.ERROR;

/** The centre column stays mounted in both layouts, so rotation keeps its state. */
const ConnectScreen = () => {
  const target = useSelector(selectActiveTarget);
  const hasFailed = useSelector(selectHasFailed);
  const isWideLayout = useIsWideLayout();
  const isLandscapePhone = useIsLandscapePhone();
  const hasDestinationColumn = isWideLayout || (isLandscapePhone && !target);
  const destinations = (
    <>
      <FavoriteTiles />
      <NextNet />
    </>
  );

  return (
    <View style={styles.columns}>
      {hasDestinationColumn && (
        <View style={styles.sideColumn}>
          <ScrollContent contentStyle={styles.firstColumnContent}>
            {destinations}
          </ScrollContent>
        </View>
      )}
      <View style={styles.centerColumn}>
        {target ? (
          <SessionPanel target={target} />
        ) : (
          <ScrollContent>
            {hasFailed ? <ConnectionErrorCard /> : <IdleCard />}
            {!hasDestinationColumn && destinations}
          </ScrollContent>
        )}
      </View>
      {isWideLayout && (
        <View style={styles.sideColumn}>
          <RecentlyHeard />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 1500,
  },
  sideColumn: {flex: 1},
  centerColumn: {flex: 1.3},
  firstColumnContent: {paddingRight: 0},
});

export default ConnectScreen;
