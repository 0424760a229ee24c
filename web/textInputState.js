import { TextInput } from 'react-native';

// The bottom sheet's text field calls this on blur; react-native-web has only the older name.
TextInput.State.currentlyFocusedInput = () =>
  TextInput.State.currentlyFocusedField();
