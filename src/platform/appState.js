import {AppState} from 'react-native';
import {createObservable} from '../utils/createObservable';

// iOS reports 'inactive' under a system prompt, while the app is still showing.
const convertState = state =>
  state === 'background' ? 'background' : 'active';

export function createAppState() {
  const appState = createObservable(convertState(AppState.currentState));
  AppState.addEventListener('change', state =>
    appState.setValue(convertState(state)),
  );
  return appState;
}
