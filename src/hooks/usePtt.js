import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import {useIsScreenReaderEnabled} from '../context/ScreenReaderContext';
import {useServices} from '../context/ServicesContext';
import {describeConnectionState} from '../messages/connectionMessages';
import {describeGateReason} from '../messages/gateMessages';
import {ConnectionState, GateReason} from '../radio/constants';
import {selectConnection} from '../store/connectionSlice';

import {useDeviceSettings} from './useSettings';

export const PttMode = Object.freeze({
  READY: 'READY',
  TRANSMITTING: 'TRANSMITTING',
  BUSY: 'BUSY',
  CONNECTING: 'CONNECTING',
  LOCKED: 'LOCKED',
});

const PTT_SOURCE = 'screen';
// A thumb that drifts off the button keeps transmitting.
const PRESS_RETENTION = {top: 2000, bottom: 2000, left: 2000, right: 2000};

const READY_LOOK = {
  fill: 'accentFill',
  tone: 'onAccentFill',
  icon: 'microphone',
};
const TRANSMIT_LOOK = {
  fill: 'transmitFill',
  tone: 'onTransmitFill',
  icon: 'microphone',
};
const INACTIVE_LOOK = {
  fill: 'surfaceRaised',
  tone: 'textSecondary',
  icon: 'microphone',
};

function getAppearance(connection, isToggle) {
  const {state, target, gateReason, isFullDuplex} = connection;
  if (state === ConnectionState.TX) {
    return {...TRANSMIT_LOOK, mode: PttMode.TRANSMITTING, label: 'On air'};
  }
  const isLinked =
    state === ConnectionState.CONNECTED || state === ConnectionState.RX;
  if (!isLinked) {
    return {
      ...INACTIVE_LOOK,
      mode: PttMode.CONNECTING,
      label: describeConnectionState(connection).label,
      icon: 'access-point',
    };
  }
  if (gateReason) {
    const gate = describeGateReason(gateReason, target);
    const icon =
      gateReason === GateReason.MICROPHONE_UNAVAILABLE
        ? 'microphone-off'
        : 'lock-outline';
    return {
      ...INACTIVE_LOOK,
      mode: PttMode.LOCKED,
      label: gate.pttLabel,
      icon,
      gate,
    };
  }
  if (state === ConnectionState.RX && !isFullDuplex) {
    return {...INACTIVE_LOOK, mode: PttMode.BUSY, label: 'Busy'};
  }
  return {
    ...READY_LOOK,
    mode: PttMode.READY,
    label: isToggle ? 'Tap to talk' : 'Hold to talk',
  };
}

/** The state of an on-screen PTT, and the props for its pressable element. */
export function usePtt() {
  const {radio} = useServices();
  const [{isPttToggle}] = useDeviceSettings();
  const isToggle = useIsScreenReaderEnabled() || isPttToggle;
  const appearance = getAppearance(useSelector(selectConnection), isToggle);
  const isHeldRef = useRef(false);

  // A button that unmounts in mid-press never reports its release.
  useEffect(
    () => () => {
      if (isHeldRef.current) {
        radio.releasePtt(PTT_SOURCE);
      }
    },
    [radio],
  );

  const handlePressIn = () => {
    isHeldRef.current = true;
    radio.pressPtt(PTT_SOURCE);
  };

  const handlePressOut = () => {
    if (isHeldRef.current) {
      isHeldRef.current = false;
      radio.releasePtt(PTT_SOURCE);
    }
  };

  const isLocked = appearance.mode === PttMode.LOCKED;
  return {
    ...appearance,
    isToggle,
    pressableProps: {
      role: 'button',
      // The name is constant while transmitting: a screen reader would speak a change into the microphone.
      'aria-label': isLocked ? appearance.label : 'Push to talk',
      accessibilityHint:
        isToggle && !isLocked ? 'Starts or ends your transmission' : undefined,
      disabled: isLocked || appearance.mode === PttMode.CONNECTING,
      tabIndex: 0,
      cancelable: false,
      blockNativeResponder: true,
      delayPressIn: 0,
      pressRetentionOffset: PRESS_RETENTION,
      onPress: isToggle ? () => radio.togglePtt(PTT_SOURCE) : undefined,
      onPressIn: isToggle ? undefined : handlePressIn,
      onPressOut: handlePressOut,
      onBlur: handlePressOut,
    },
  };
}
