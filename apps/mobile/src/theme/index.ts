import { StyleSheet } from "react-native";
import { usePreferences } from "@/store/preferences-store";
import { dayTheme, helmTheme, type Theme } from "./tokens";

export * from "./tokens";

export const useTheme = (): Theme => (usePreferences(({ helm }) => helm) ? helmTheme : dayTheme);

/** Makes a hook that gives a component's styles in the theme now in use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const [day, helm] = [StyleSheet.create(describe(dayTheme)), StyleSheet.create(describe(helmTheme))];
  return function useStyles() {
    return useTheme().helm ? helm : day;
  };
}
