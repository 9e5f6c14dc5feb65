import { StyleSheet, type TextStyle } from 'react-native';

const stylesByJson = new Map<string, TextStyle>();

/**
 * Returns the same registered object for every equal `style`. React Native then skips comparing it, and
 * react-native-web compiles it to CSS classes once. Entries are never removed, so pass only token values.
 */
export function internStyle(style: TextStyle): TextStyle {
  const json = JSON.stringify(style);
  let internedStyle = stylesByJson.get(json);
  if (!internedStyle) {
    internedStyle = StyleSheet.create({ style }).style;
    stylesByJson.set(json, internedStyle);
  }
  return internedStyle;
}
