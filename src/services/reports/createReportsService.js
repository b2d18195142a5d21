import uuid from 'react-native-uuid';
import {compareBy} from '../../utils/compareBy';
import {deriveObservable} from '../../utils/deriveObservable';
import {omitEmptyFields} from '../../utils/omitEmptyFields';
import {redactKnownSecrets} from '../../utils/redactSecrets';
import {bugReportSchema, MAX_DIAGNOSTIC_LOG_LENGTH} from '../../utils/schemas';
import {ReportStatus} from '../constants';
import {parseInput} from '../validation/parseInput';

/** The user's bug reports. Replies arrive through sync. */
export function createReportsService({
  collection,
  clock,
  deviceInfo,
  diagnosticLog,
}) {
  const list = deriveObservable([collection], () =>
    collection
      .getAll()
      .map(report => ({status: ReportStatus.OPEN, reply: null, ...report}))
      .sort(compareBy(report => -report.createdAt)),
  );

  return {
    list,

    /** The text that the user can read, and then pass to `send` as `log`. */
    async getDiagnosticText() {
      const {appVersion, systemName, systemVersion, model} =
        await deviceInfo.getDetails();
      const heading = `Overlink ${appVersion} on ${systemName} ${systemVersion} (${model})`;
      return `${heading}\n${diagnosticLog.getText()}`.slice(
        0,
        MAX_DIAGNOSTIC_LOG_LENGTH,
      );
    },

    async send(input) {
      const {text, log} = parseInput(bugReportSchema, {
        ...input,
        text: redactKnownSecrets(input.text),
      });
      await collection.put(
        omitEmptyFields({
          id: uuid.v4(),
          text,
          log,
          logAttached: log !== null,
          createdAt: clock.getTime(),
        }),
      );
    },
  };
}
