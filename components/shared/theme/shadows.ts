import { StyleSheet } from 'react-native';
import { colors } from './colors';

export const shadows = StyleSheet.create({
  card: { boxShadow: `0 1px 4px ${colors.shadow}` },
  bar: { boxShadow: `0 -2px 12px ${colors.shadow}` },
  floating: { boxShadow: `0 6px 16px ${colors['shadow-deep']}` },
});
