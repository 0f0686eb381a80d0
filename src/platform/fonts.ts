import { Platform, type TextStyle } from 'react-native';

// iOS knows a bundled font by its PostScript name, and Android by its file's name.
const face = (ios: string, android: string): TextStyle => ({
  fontFamily: Platform.select({ ios, android }),
});

export const FONTS = {
  regular: face('AtkinsonHyperlegibleNext-Regular', 'AtkinsonHyperlegibleNext_400Regular'),
  bold: face('AtkinsonHyperlegibleNext-Bold', 'AtkinsonHyperlegibleNext_700Bold'),
};
