import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { configureFonts, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { fonts, type Theme } from "./tokens";

export function paperThemeOf({ colors, tones }: Theme): MD3Theme {
  const { surface } = colors;
  return {
    ...MD3LightTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...MD3LightTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: surface,
      surface,
      surfaceVariant: colors.line,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      error: tones.danger.text,
      inverseSurface: colors.text,
      inverseOnSurface: surface,
      backdrop: colors.scrim,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function navigationThemeOf({ colors }: Theme): NavigationTheme {
  const { primary, page, surface, text, line } = colors;
  return {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary, background: page, card: surface, text, border: line },
  };
}
