import {LOCAL_SERVERS} from '../../../../dev/reflectors/localServers';
import {getNetwork} from '../../../../src/radio/networks';
import {measureSpeechPath} from '../../../helpers/radio/measureSpeechPath';
import {installFakeTimers} from '../../../helpers/radio/fakeTime';

installFakeTimers();

const BAD_LINK = {lossRatio: 0.05, jitterMs: 60};

const cleanStoiByCodec = new Map();

/** On a clean link the score depends only on the codec, so networks share it. */
async function getCleanStoi(target) {
  const {codecId} = getNetwork(target.network);
  if (!cleanStoiByCodec.has(codecId)) {
    const {meanStoi} = await measureSpeechPath({target, clipCount: 7});
    cleanStoiByCodec.set(codecId, meanStoi);
  }
  return cleanStoiByCodec.get(codecId);
}

describe.each(LOCAL_SERVERS)(
  '$network $quietTargetId',
  ({network, quietTargetId}) => {
    const target = {network, targetId: quietTargetId};

    test('adds at most a packet, minBufferMs and 60 ms on a clean link', async () => {
      const {delaysMs, client} = await measureSpeechPath({
        target,
        clipCount: 1,
      });

      expect(delaysMs[0]).toBeLessThanOrEqual(
        client.packetIntervalMs + client.minBufferMs + 60,
      );
    });

    test('loses at most 0.08 STOI to 5% loss and 60 ms of jitter', async () => {
      const cleanStoi = await getCleanStoi(target);
      const impaired = await measureSpeechPath({
        target,
        clipCount: 7,
        ...BAD_LINK,
      });

      expect(cleanStoi - impaired.meanStoi).toBeLessThanOrEqual(0.08);
    });
  },
);

test('delay does not grow during ten minutes on a bad link', async () => {
  const {delaysMs} = await measureSpeechPath({
    target: {network: 'ASL', targetId: '1997'},
    clipCount: 141,
    scoredClipIndices: [0, 140],
    ...BAD_LINK,
  });

  expect(delaysMs[1]).toBeLessThanOrEqual(delaysMs[0] + 20);
});
