import {useState} from 'react';
import {useQuery} from '@tanstack/react-query';
import DiscardGuard from '../../components/form/DiscardGuard';
import SubmitButton from '../../components/form/SubmitButton';
import TextField from '../../components/form/TextField';
import LinkRow from '../../components/list/LinkRow';
import ListGroup from '../../components/list/ListGroup';
import SwitchRow from '../../components/list/SwitchRow';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SecondaryText from '../../components/SecondaryText';
import SectionHeader from '../../components/SectionHeader';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useAppForm} from '../../hooks/useAppForm';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useObservable} from '../../hooks/useObservable';
import {bugReportSchema} from '../../utils/schemas';
import LogSheet from './LogSheet';
import ReportCard from './ReportCard';

const BugReportScreen = () => {
  const {reports} = useServices();
  const sentReports = useObservable(reports.list);
  const showToast = useToast();
  const logSheet = useDisclosure();
  const [isLogAttached, setIsLogAttached] = useState(false);
  // Read once, so that the log sent is the log shown.
  const {data: logText} = useQuery({
    queryKey: ['diagnosticLog'],
    queryFn: () => reports.getDiagnosticText(),
    staleTime: Infinity,
  });
  const form = useAppForm({
    schema: bugReportSchema,
    defaultValues: {text: ''},
    onSubmit: async ({text}) => {
      await reports.send({text, log: isLogAttached ? logText : null});
      form.reset();
      showToast({
        message: 'Thank you. The reply will appear below your report.',
      });
    },
  });

  return (
    <Screen title="Report a bug">
      <ScrollContent>
        <OfflineBanner message="You’re offline. Your report will be sent later." />
        <TextField
          control={form.control}
          name="text"
          label="What went wrong?"
          type="multiline"
          placeholder="What you did, what you expected and what happened"
        />
        <ListGroup>
          <SwitchRow
            icon="paperclip"
            label="Attach diagnostic log"
            description="Device details and recent events, never passwords"
            value={isLogAttached}
            onChange={setIsLogAttached}
          />
          <LinkRow
            icon="text-box-search-outline"
            label="Read the log first"
            onPress={logSheet.open}
          />
        </ListGroup>
        <SubmitButton form={form} label="Send report" />
        <SectionHeader title="Your reports" />
        {sentReports.length === 0 && (
          <SecondaryText>
            Reports you send, and their replies, appear here.
          </SecondaryText>
        )}
        {sentReports.map(report => (
          <ReportCard key={report.id} report={report} />
        ))}
      </ScrollContent>
      {logSheet.isOpen && <LogSheet text={logText} onClose={logSheet.close} />}
      <DiscardGuard hasChanges={form.isDirty} />
    </Screen>
  );
};

export default BugReportScreen;
