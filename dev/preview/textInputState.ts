import { TextInput } from 'react-native';

// React Native has this function, and react-native-web does not.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus') });
