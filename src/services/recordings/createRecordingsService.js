import moment from 'moment';
import uuid from 'react-native-uuid';
import {
  createWavHeader,
  getWavDurationMs,
  WAV_HEADER_LENGTH,
} from '../../radio/audio/wav';
import {compareBy} from '../../utils/compareBy';
import {createObservable} from '../../utils/createObservable';
import {deriveObservable} from '../../utils/deriveObservable';
import {SECOND_MS} from '../../utils/durations';
import {getUserPath, throwStorageError} from '../storage/userStorage';
import {BYTES_PER_SAMPLE} from './constants';

/**
 * The recordings on this device; `store` is never synced. A recording has no
 * `durationSec` until it is finished.
 */
export function createRecordingsService({store, files, userId, diagnosticLog}) {
  const getRecordings = () =>
    store.getRecords().filter(recording => !recording.deleted);
  const isFinished = recording => recording.durationSec !== undefined;
  // Recordings whose length could not be stored, because the disk is full.
  const unsavedRecordings = createObservable([]);

  const list = deriveObservable([store, unsavedRecordings], () =>
    getRecordings()
      .map(
        recording =>
          unsavedRecordings.getValue().find(({id}) => id === recording.id) ??
          recording,
      )
      .filter(isFinished)
      .sort(compareBy(({startedAt}) => -startedAt)),
  );

  const logFailure = error =>
    diagnosticLog.record('recordings', 'Finishing a recording failed', error);

  async function remove(id) {
    const {fileUri} = store.getRecord(id);
    if (fileUri) {
      await files.remove(fileUri).catch(throwStorageError);
      await store.saveRecords([{id, deleted: true}]);
    }
  }

  /** Makes the header and the length match the file. Resolves to null for a file without audio. */
  async function finish(recording) {
    const fileSize = (await files.getSize(recording.fileUri)) ?? 0;
    const sampleCount = Math.floor(
      (fileSize - WAV_HEADER_LENGTH) / BYTES_PER_SAMPLE,
    );
    if (sampleCount <= 0) {
      await remove(recording.id).catch(logFailure);
      return null;
    }
    const finished = {
      ...recording,
      durationSec: Math.ceil(getWavDurationMs(fileSize) / SECOND_MS),
    };
    try {
      await files.writeBytesAt(
        recording.fileUri,
        createWavHeader(sampleCount * BYTES_PER_SAMPLE),
        0,
      );
      await store.saveRecords([finished]);
    } catch (error) {
      logFailure(error);
      unsavedRecordings.setValue([...unsavedRecordings.getValue(), finished]);
    }
    return finished;
  }

  return {
    list,
    finish,
    remove,
    close: store.close,

    /** Also finishes a recording that was running when the app was killed. */
    async load() {
      await store.load();
      for (const recording of getRecordings().filter(
        other => !isFinished(other),
      )) {
        await finish(recording).catch(logFailure);
      }
    },

    async create({network, targetId, name}, startedAt) {
      const id = uuid.v4();
      const fileUri = getUserPath(userId, `recordings/${id}.wav`);
      const recording = {
        id,
        fileUri,
        network,
        targetId,
        targetName: name || targetId,
        startedAt,
      };
      await store.saveRecords([recording]);
      await files.writeBytes(fileUri, createWavHeader(0));
      return recording;
    },

    share(id) {
      const {fileUri, targetId, startedAt} = store.getRecord(id);
      const name = `overlink ${targetId} ${moment(startedAt).format('YYYY-MM-DD HHmm')}`;
      return files.shareFile(fileUri, {
        fileName: `${name.replace(/\W+/g, '-')}.wav`,
        mimeType: 'audio/wav',
      });
    },
  };
}
