import {useEffect} from 'react';
import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';
import {NoticeCode, UnkeyReason} from '../radio/constants';
import {combineCleanups} from '../utils/combineCleanups';

const TIMEOUT_TOAST = {
  tone: 'transmit',
  icon: 'timer-sand-complete',
  message: 'Time-out reached. Press PTT again to go on.',
};

const RECORDER_ERROR_TOAST = {
  tone: 'error',
  message:
    'Recording stopped because this device is out of space. What was recorded is kept.',
};

function getNoticeToast({code, details}) {
  switch (code) {
    case NoticeCode.CODEC_FALLBACK:
      return {
        tone: 'warning',
        message: 'Your AMBE device isn’t answering. Using the built-in codec.',
      };
    case NoticeCode.TEXT_MESSAGE:
      return {
        tone: 'accent',
        icon: 'message-text-outline',
        message: `${details.sender}: ${details.text}`,
      };
    default:
      return null;
  }
}

/** Shows the radio's and recorder's events as toasts. */
export function useServiceNotices() {
  const {radio, recorder} = useServices();
  const showToast = useToast();

  useEffect(
    () =>
      combineCleanups(
        radio.onNotice(notice => {
          const toast = getNoticeToast(notice);
          if (toast) {
            showToast(toast);
          }
        }),
        radio.onTransmitEnd(
          ({reason}) =>
            reason === UnkeyReason.TIMEOUT && showToast(TIMEOUT_TOAST),
        ),
        recorder.onError(() => showToast(RECORDER_ERROR_TOAST)),
      ),
    [radio, recorder, showToast],
  );
}
