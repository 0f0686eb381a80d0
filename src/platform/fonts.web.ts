import { StyleSheet } from 'react-native';

const fontFamily = '"Atkinson Hyperlegible Next", system-ui, sans-serif';

export const FONTS = StyleSheet.create({
  regular: { fontFamily, fontWeight: '400' },
  bold: { fontFamily, fontWeight: '700' },
});
