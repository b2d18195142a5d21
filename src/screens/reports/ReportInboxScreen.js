import {useInfiniteQuery} from '@tanstack/react-query';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import CardList from '../../components/list/CardList';
import ListLayout from '../../components/list/ListLayout';
import PressableRow from '../../components/list/PressableRow';
import LoadFailure from '../../components/LoadFailure';
import LoadingList from '../../components/list/LoadingList';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import {useServices} from '../../context/ServicesContext';
import {Route} from '../../navigation/constants';
import {INBOX_QUERY_KEY} from './constants';
import ReportHeading from './ReportHeading';

const ReportInboxScreen = ({navigation}) => {
  const {reportInbox} = useServices();
  const query = useInfiniteQuery({
    queryKey: INBOX_QUERY_KEY,
    queryFn: ({pageParam}) => reportInbox.list({cursor: pageParam}),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  });
  const reports = query.data?.pages.flatMap(page => page.reports);
  const handleRefresh = () => query.refetch();

  const renderRow = report => (
    <PressableRow
      onPress={() => navigation.navigate(Route.REPORT_REPLY, {report})}>
      <Column isFlexible gap="xs">
        <ReportHeading report={report} />
        <AppText numberOfLines={2}>{report.text}</AppText>
      </Column>
    </PressableRow>
  );

  const renderContent = () => {
    if (query.isPending) {
      return <LoadingList label="Loading reports" />;
    }
    if (query.isError) {
      return (
        <LoadFailure
          title="Couldn’t load reports"
          errorCode={query.error.code}
          onRetry={handleRefresh}
        />
      );
    }
    if (reports.length === 0) {
      return (
        <EmptyState
          icon="inbox-outline"
          title="No reports"
          message="Bug reports from users arrive here.">
          <Button
            variant="secondary"
            label="Check again"
            isBusy={query.isRefetching}
            onPress={handleRefresh}
          />
        </EmptyState>
      );
    }
    return (
      <CardList
        items={reports}
        renderRow={renderRow}
        refreshing={query.isRefetching}
        onRefresh={handleRefresh}
        onEndReached={() =>
          query.hasNextPage && !query.isFetching && query.fetchNextPage()
        }
      />
    );
  };

  return (
    <Screen title="Reports inbox">
      <ListLayout
        controls={
          <SectionHeader
            title="Newest first"
            action={{label: 'Refresh', onPress: handleRefresh}}
          />
        }>
        {renderContent()}
      </ListLayout>
    </Screen>
  );
};

export default ReportInboxScreen;
