import {BackHandler, TextInput} from 'react-native';

/** Supplies the React Native APIs that the app and its libraries call and react-native-web lacks. */
export function installPolyfills(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, {currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus')});
  // The simulated iPhone has no back button. As on iOS, a listener is accepted and never called.
  Object.assign(BackHandler, {addEventListener: () => ({remove() {}})});
}
