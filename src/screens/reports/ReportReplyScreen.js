import {useQueryClient} from '@tanstack/react-query';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import {useServices} from '../../context/ServicesContext';
import {useAppForm} from '../../hooks/useAppForm';
import {useDisclosure} from '../../hooks/useDisclosure';
import {ReportStatus} from '../../services/constants';
import {reportReplySchema} from '../../utils/schemas';
import {INBOX_QUERY_KEY} from './constants';
import LogSheet from './LogSheet';
import ReportCard from './ReportCard';

const ReportReplyScreen = ({route}) => {
  const {report} = route.params;
  const reportKey = {userId: report.userId, id: report.id};
  const {reportInbox} = useServices();
  const queryClient = useQueryClient();
  const logSheet = useDisclosure();
  const refreshInbox = () =>
    queryClient.invalidateQueries({queryKey: INBOX_QUERY_KEY});
  const form = useAppForm({
    schema: reportReplySchema,
    defaultValues: {reply: report.reply ?? ''},
    onSubmit: ({reply}) =>
      reportInbox.reply({...reportKey, reply}).then(refreshInbox),
  });
  const handleCloseReport = () =>
    form.finishWith(() => reportInbox.close(reportKey).then(refreshInbox));

  return (
    <FormScreen title="Report" form={form} submitLabel="Send reply">
      <ReportCard report={report} />
      <ButtonRow>
        {report.logAttached && (
          <Button
            variant="secondary"
            label="Read log"
            onPress={logSheet.open}
          />
        )}
        {report.status !== ReportStatus.CLOSED && (
          <Button
            variant="secondary"
            label="Close report"
            disabled={form.isDirty}
            onPress={handleCloseReport}
          />
        )}
      </ButtonRow>
      <TextField
        control={form.control}
        name="reply"
        label="Reply"
        type="multiline"
      />
      {logSheet.isOpen && (
        <LogSheet text={report.log} onClose={logSheet.close} />
      )}
    </FormScreen>
  );
};

export default ReportReplyScreen;
