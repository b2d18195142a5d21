import {BUTTON_PROFILES} from './buttonProfiles';
import {BluetoothButtonStatus} from './constants';

const RETRY_DELAY_MS = 2000;

/** Connects to `deviceId`, and again after each loss, until the returned function is called. */
export function maintainButtonLink({
  bluetooth,
  deviceId,
  setStatus,
  setPressed,
}) {
  let isStopped = false;
  let link = null;
  let retryTimer = null;

  function handleValue(profile, bytes) {
    const isPressed = profile.parseValue(bytes);
    if (isPressed !== null && !isStopped) {
      setPressed(isPressed);
    }
  }

  function handleLinkLoss(error) {
    if (isStopped) {
      return;
    }
    link = null;
    setPressed(false);
    clearTimeout(retryTimer);
    if (error?.code === 'BUTTON_UNSUPPORTED') {
      setStatus(BluetoothButtonStatus.UNSUPPORTED);
    } else {
      setStatus(BluetoothButtonStatus.CONNECTING);
      retryTimer = setTimeout(openLink, RETRY_DELAY_MS);
    }
  }

  function handleLinkOpen(openedLink) {
    if (isStopped) {
      openedLink.disconnect();
    } else {
      link = openedLink;
      setStatus(BluetoothButtonStatus.CONNECTED);
    }
  }

  function openLink() {
    bluetooth
      .connect(deviceId, {
        profiles: BUTTON_PROFILES,
        onValue: handleValue,
        onDisconnect: handleLinkLoss,
      })
      .then(handleLinkOpen, handleLinkLoss);
  }

  setStatus(BluetoothButtonStatus.CONNECTING);
  openLink();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    link?.disconnect();
    setPressed(false);
    setStatus(BluetoothButtonStatus.OFF);
  };
}
