import {NativeEventEmitter, NativeModules} from 'react-native';

/** VoiceOver's two-finger double tap. A view's `onMagicTap` never fires in React Native 0.86. */
export const magicTap = {
  onTap(listener) {
    const emitter = new NativeEventEmitter(NativeModules.OverlinkMagicTap);
    const subscription = emitter.addListener('OverlinkMagicTapped', listener);
    return () => subscription.remove();
  },
};
