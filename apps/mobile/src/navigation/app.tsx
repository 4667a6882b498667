import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { QuestionHost, ToastHost } from "@/components/ui";
import { followLanguage } from "@/i18n";
import { queryClient } from "@/services/api/query-client";
import { restoreAccount } from "@/store/account-store";
import { clockStore } from "@/store/clock-store";
import { usePreferences } from "@/store/preferences-store";
import { useTheme } from "@/theme";
import { fontFiles } from "@/theme/font-files";
import { paperThemeOf } from "@/theme/library-themes";
import { RootStack } from "./root-stack";

function useRestored(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    void Promise.allSettled([
      restoreAccount(),
      usePreferences.persist.rehydrate(),
      clockStore.persist.rehydrate(),
    ]).then(() => setRestored(true));
    const foreground = AppState.addEventListener("change", followLanguage);
    return () => foreground.remove();
  }, []);
  return restored;
}

export function App() {
  const theme = useTheme();
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  if (!useRestored() || !(fontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="dark" />
            <RootStack />
            <QuestionHost />
            <ToastHost />
          </PaperProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
