import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import Card from '../../components/Card';
import Column from '../../components/Column';
import HeardList from '../../components/connection/HeardList';
import SecondaryText from '../../components/SecondaryText';
import SectionHeader from '../../components/SectionHeader';
import {selectHeardEntries} from '../../store/heardSlice';
import {spacing} from '../../theme/spacing';

const RecentlyHeard = () => {
  const entries = useSelector(selectHeardEntries);
  return (
    <View style={styles.column}>
      <Column gap="md" style={styles.header}>
        <SectionHeader title="Recently heard" />
        {entries.length === 0 && (
          <Card>
            <SecondaryText>Stations appear here as they talk.</SecondaryText>
          </Card>
        )}
      </Column>
      <HeardList entries={entries} />
    </View>
  );
};

const styles = StyleSheet.create({
  // Shares its left padding with the centre column.
  column: {flex: 1, marginLeft: -spacing.lg},
  header: {padding: spacing.lg, paddingBottom: spacing.md},
});

export default RecentlyHeard;
