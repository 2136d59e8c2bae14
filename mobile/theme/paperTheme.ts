import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.wine,
    onPrimary: colors.surface,
    primaryContainer: colors.wineTint,
    onPrimaryContainer: colors.wine,
    secondaryContainer: colors.wineTint,
    onSecondaryContainer: colors.wine,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: colors.sunken,
    onSurface: colors.ink,
    onSurfaceVariant: colors.inkSoft,
    inverseSurface: colors.ink,
    inverseOnSurface: colors.surface,
    outline: colors.outline,
    outlineVariant: colors.line,
    error: colors.danger,
    backdrop: colors.scrim,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.surface },
  },
};
