import { StyleSheet } from 'react-native';

/** Gives the buttons in a row the same width and height, whatever their variants. */
export const buttonRowStyles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch' },
});
