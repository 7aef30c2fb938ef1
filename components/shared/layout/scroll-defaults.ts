import { Platform, type ScrollViewProps } from 'react-native';

/** A tap reaches its button while the keyboard is open, and arrow keys can scroll an area of mere text. */
export const scrollDefaults = {
  keyboardShouldPersistTaps: 'handled',
  ...(Platform.OS === 'web' && { tabIndex: 0, style: { outlineOffset: -2 } }),
} satisfies ScrollViewProps;
