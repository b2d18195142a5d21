import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import DetailList from '../../components/list/DetailList';
import SectionHeader from '../../components/SectionHeader';
import {useServices} from '../../context/ServicesContext';
import {getErrorMessage} from '../../messages/errorMessages';
import {formatCount, formatInteger} from '../../utils/formatText';
import {IMPORT_MUTATION_KEY} from './constants';
import TaskProgress from './TaskProgress';
import {useCancellableTask} from './useCancellableTask';

const SKIP_REASON_LABELS = {
  MISSING_CALL: 'No callsign',
  MISSING_DATE: 'No date',
  INVALID_CALL: 'Not a callsign',
  INVALID_DATE: 'Unreadable date',
  INVALID_TIME: 'Unreadable time',
  TOO_LARGE: 'Record too large',
  INCOMPLETE: 'Record cut short',
};

const ImportSummary = ({
  summary: {
    importedCount,
    skippedCount,
    duplicateCount,
    skipReasons,
    unreadableCount,
  },
}) => (
  <>
    <Banner
      tone="receive"
      message={`${formatInteger(importedCount)} imported, ${formatInteger(skippedCount)} skipped, ${formatCount(duplicateCount, 'duplicate')}`}
    />
    {unreadableCount > 0 && (
      <Banner
        message={`This file isn’t saved as UTF-8, so accented letters in ${formatCount(unreadableCount, 'contact')} couldn’t be read.`}
      />
    )}
    {skippedCount > 0 && (
      <>
        <SectionHeader title="Why records were skipped" />
        <DetailList
          details={Object.fromEntries(
            Object.entries(skipReasons).map(([reason, count]) => [
              SKIP_REASON_LABELS[reason],
              formatInteger(count),
            ]),
          )}
        />
      </>
    )}
  </>
);

const ImportPage = ({onClose}) => {
  const {adif} = useServices();
  const task = useCancellableTask(adif.importFile, IMPORT_MUTATION_KEY);

  if (task.isPending && task.progress !== null) {
    return (
      <TaskProgress
        label="Importing your log"
        fraction={task.progress}
        onCancel={onClose}
      />
    );
  }
  if (task.data) {
    return (
      <>
        <ImportSummary summary={task.data} />
        <Button label="Done" onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <AppText tone="textSecondary">
        Choose an .adi file from any logging program, up to 50 MB. Contacts that
        you already have are left out.
      </AppText>
      {task.error && (
        <Banner tone="error" message={getErrorMessage(task.error)} />
      )}
      <Button
        icon="file-outline"
        label="Choose file"
        isBusy={task.isPending}
        onPress={() => task.mutate()}
      />
    </>
  );
};

export default ImportPage;
