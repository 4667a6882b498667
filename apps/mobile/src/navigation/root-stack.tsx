import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { Loading, PageBannerContext } from "@/components/ui";
import { PasswordOffer } from "@/features/auth";
import { SyncBanner } from "@/features/offline";
import { useProfileSync } from "@/features/settings";
import { LostVessels } from "@/features/vessels";
import { useWords } from "@/i18n";
import type { StackParams } from "@/lib/screens";
import { openAccountData, scopeOf, useAccountData } from "@/services/offline/account-data";
import { useBackgroundSync } from "@/services/offline/use-background-sync";
import { useAccount } from "@/store/account-store";
import { useTheme } from "@/theme";
import { navigationThemeOf } from "@/theme/library-themes";
import { allScreens } from "./all-screens";
import { linksFor } from "./links";
import { MainTabs } from "./main-tabs";
import { LinkedVessel } from "./vessel-scope";

const Stack = createNativeStackNavigator<StackParams>();

function WhileSignedIn() {
  useBackgroundSync();
  useProfileSync();
  return (
    <>
      <PasswordOffer />
      <LostVessels />
    </>
  );
}

/** Undefined while a signed-in account's stored data is being opened. */
function useSignedIn(): boolean | undefined {
  const scope = useAccount((account) => (account.token ? scopeOf(account) : null));
  const opened = useAccountData(({ data }) => data?.scope);
  useEffect(() => {
    if (scope && scope !== opened) void openAccountData(scope);
  }, [scope, opened]);
  return scope ? scope === opened || undefined : false;
}

export function RootStack() {
  const signedIn = useSignedIn();
  const origin = useAccount((account) => account.origin);
  if (signedIn === undefined) return <Loading />;
  return <Screens key={`${origin} ${signedIn}`} signedIn={signedIn} />;
}

function Screens({ signedIn }: { signedIn: boolean }) {
  const t = useWords();
  const theme = useTheme();
  const [linking] = useState(() => linksFor(signedIn));
  const screens = allScreens.filter(({ audience }) => audience === "anyone" || (audience === "signedOut") !== signedIn);
  return (
    <NavigationContainer
      linking={linking}
      theme={navigationThemeOf(theme)}
      documentTitle={{ formatter: () => t("common.appName") }}
    >
      {signedIn && <WhileSignedIn />}
      <PageBannerContext value={signedIn && <SyncBanner />}>
        <Stack.Navigator
          initialRouteName={signedIn ? "Tabs" : "SignIn"}
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) => {
            const { vesselId } = (route.params ?? {}) as { vesselId?: string };
            return vesselId ? <LinkedVessel vesselId={vesselId}>{children}</LinkedVessel> : children;
          }}
        >
          {signedIn && <Stack.Screen name="Tabs" component={MainTabs} />}
          {screens.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </PageBannerContext>
    </NavigationContainer>
  );
}
