import {NativeModules} from 'react-native';
import {onNativeEvent} from '../onNativeEvent';

const KNOX_PREFIX = 'com.samsung.android.knox.intent';
const XCOVER_PTT_KEY_CODE = 1015;
const HEADSET_DISCONNECTED = 0;
// Android files the +XEVENT command under Plantronics' company id.
const CATEGORIES = ['android.bluetooth.headset.intent.category.companyid.85'];

const parseAsPress = () => true;
const parseAsRelease = () => false;

const createExtraParser =
  (name, {press, release}) =>
  extras =>
    [press, release].includes(extras[name]) ? extras[name] === press : null;

// A KeyEvent extra arrives as its action, and an array as comma-separated text.
const parseKeyEvent = createExtraParser('android.intent.extra.KEY_EVENT', {
  press: 0,
  release: 1,
});
const parseKnoxReport = createExtraParser(
  `${KNOX_PREFIX}.extra.KEY_REPORT_TYPE`,
  {press: 1, release: 2},
);

/** Each parser returns true for a press, false for a release and null for anything else. */
const PARSERS_BY_ACTION = {
  // Inrico and other network radios
  'android.intent.action.PTT.down': parseAsPress,
  'android.intent.action.PTT.up': parseAsRelease,
  // Phones and accessories made for Zello
  'com.zello.ptt.down': parseAsPress,
  'com.zello.ptt.up': parseAsRelease,
  // Sonim
  'com.sonim.intent.action.PTT_KEY_DOWN': parseAsPress,
  'com.sonim.intent.action.PTT_KEY_UP': parseAsRelease,
  'com.mcx.intent.action.CRITICAL_COMMUNICATION_CONTROL_KEY': createExtraParser(
    'state',
    {press: 1, release: 0},
  ),
  // Kyocera
  'com.kyocera.intent.action.PTT_BUTTON': parseKeyEvent,
  'com.kyocera.android.intent.action.PTT_BUTTON': parseKeyEvent,
  'com.kodiak.intent.action.PTT_BUTTON': parseKeyEvent,
  // Samsung XCover
  [`${KNOX_PREFIX}.action.HARD_KEY_REPORT`]: extras =>
    extras[`${KNOX_PREFIX}.extra.KEY_CODE`] === XCOVER_PTT_KEY_CODE
      ? parseKnoxReport(extras)
      : null,
  // Bluetooth speaker-microphones: Inrico B01, Pryme BTH
  'android.bluetooth.headset.action.VENDOR_SPECIFIC_HEADSET_EVENT':
    createExtraParser(
      'android.bluetooth.headset.extra.VENDOR_SPECIFIC_HEADSET_EVENT_ARGS',
      {press: 'TALK,1', release: 'TALK,0'},
    ),
  // A speaker-microphone that is lost in mid-press sends no release.
  'android.bluetooth.headset.profile.action.CONNECTION_STATE_CHANGED':
    extras =>
      extras['android.bluetooth.profile.extra.STATE'] === HEADSET_DISCONNECTED
        ? false
        : null,
};

export const pttBroadcasts = {
  listen(listener) {
    const {OverlinkBroadcasts} = NativeModules;
    const removeListener = onNativeEvent(
      'OverlinkBroadcast',
      ({action, extras}) => {
        const isPressed = PARSERS_BY_ACTION[action]?.(extras) ?? null;
        if (isPressed !== null) {
          listener(isPressed);
        }
      },
    );
    OverlinkBroadcasts.register(Object.keys(PARSERS_BY_ACTION), CATEGORIES);
    return () => {
      removeListener();
      OverlinkBroadcasts.unregister();
    };
  },
};
