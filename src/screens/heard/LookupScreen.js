import {useQuery} from '@tanstack/react-query';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Column from '../../components/Column';
import DetailList from '../../components/list/DetailList';
import SkeletonRows from '../../components/list/SkeletonRows';
import LogButton from '../../components/connection/LogButton';
import TargetLine from '../../components/connection/TargetLine';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import {useServices} from '../../context/ServicesContext';
import {formatDistance, spellCallsign} from '../../utils/formatText';
import {formatDuration, formatUtcTime} from '../../utils/formatTime';
import {getStationLabel} from '../../utils/getStationLabel';

const LookupResult = ({callsign}) => {
  const {lookup} = useServices();
  const {data: result, refetch} = useQuery({
    queryKey: ['lookup', callsign],
    queryFn: () => lookup.lookUpCallsign(callsign),
  });
  if (!result) {
    return <SkeletonRows label="Looking up the callsign" rowCount={3} />;
  }

  return (
    <>
      {result.errorCode && (
        <Banner
          message="The lookup failed. The country comes from the callsign’s prefix."
          action={{label: 'Retry', onPress: () => refetch()}}
        />
      )}
      {!result.errorCode && !result.source && (
        <Banner
          tone="accent"
          message="No callbook lists this callsign. The country comes from its prefix."
        />
      )}
      <DetailList
        details={{
          Name: result.name,
          Location: result.location,
          Country: result.country,
          'Grid square': result.grid,
          Distance: formatDistance(result.distanceKm),
          Source: result.source,
        }}
      />
    </>
  );
};

const LookupScreen = ({route}) => {
  const {entry} = route.params;
  const stationLabel = getStationLabel(entry);

  return (
    <Screen title="Lookup">
      <ScrollContent>
        <Card>
          <Row>
            <Column isFlexible gap="xs">
              <AppText
                role="heading"
                aria-level={2}
                aria-label={spellCallsign(stationLabel)}
                variant="monoTimer">
                {stationLabel}
              </AppText>
              <TargetLine target={entry} />
            </Column>
            {entry.callsign && <LogButton entry={entry} />}
          </Row>
        </Card>
        {entry.callsign ? (
          <LookupResult callsign={entry.callsign} />
        ) : (
          <Banner
            tone="accent"
            message="No callsign was found for this DMR ID."
          />
        )}
        <SectionHeader title="Last transmission" />
        <DetailList
          details={{
            Started: formatUtcTime(entry.startedAt),
            Length:
              entry.durationSec !== null && formatDuration(entry.durationSec),
            'DMR ID': entry.dmrId,
            Alias: entry.alias,
            Message: entry.message,
          }}
        />
      </ScrollContent>
    </Screen>
  );
};

export default LookupScreen;
