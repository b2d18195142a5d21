import {ConnectionEvent, NoticeCode} from '../../radio/constants';
import {selectActiveTarget} from '../../store/connectionSlice';
import {subscribeToSelector} from '../../store/subscribeToSelector';
import {combineCleanups} from '../../utils/combineCleanups';
import {createObservable} from '../../utils/createObservable';

const PERSISTENT_CODES = [NoticeCode.KEY_UP_TO_JOIN, NoticeCode.RECEIVE_ONLY];

/** Holds the NoticeCode that describes the current link, for as long as it is true. */
export function createLinkNotice({connection, store}) {
  const code = createObservable(null);

  function handleNotice(notice) {
    if (PERSISTENT_CODES.includes(notice.code)) {
      code.setValue(notice.code);
    }
  }

  function handleTalkgroupJoined() {
    if (code.getValue() === NoticeCode.KEY_UP_TO_JOIN) {
      code.setValue(null);
    }
  }

  return {
    code,
    close: combineCleanups(
      connection.on(ConnectionEvent.NOTICE, handleNotice),
      connection.on(ConnectionEvent.TRANSMIT_START, handleTalkgroupJoined),
      connection.on(ConnectionEvent.TALKER_START, handleTalkgroupJoined),
      subscribeToSelector(store, selectActiveTarget, () => code.setValue(null)),
    ),
  };
}
