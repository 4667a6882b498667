import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ComponentType } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, Loaded, Page, Text } from "@/components/ui";
import { DiagnoseTab } from "@/features/diagnose/screens/diagnose-tab";
import { DocumentsTab } from "@/features/documents/screens/documents-tab";
import { EquipmentTab } from "@/features/equipment/screens/equipment-tab";
import { HomeTab } from "@/features/home/screens/home-tab";
import { OrdersTab } from "@/features/orders/screens/orders-tab";
import { FirstRun, VesselHeader } from "@/features/vessels";
import { useWords } from "@/i18n";
import type { TabParams } from "@/lib/screens";
import { useActiveVessel, useVessels } from "@/services/api/vessels";
import { radius, space, useTheme } from "@/theme";
import { VesselScope } from "./vessel-scope";

const Tabs = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: "Home", component: HomeTab, icon: "boat", label: "common.tabs.vessel" },
  { name: "Equipment", component: EquipmentTab, icon: "construct", label: "common.tabs.equipment" },
  { name: "Documents", component: DocumentsTab, icon: "documents", label: "common.tabs.documents" },
  { name: "Diagnose", component: DiagnoseTab, icon: "chatbubbles", label: "common.tabs.diagnose" },
  { name: "Orders", component: OrdersTab, icon: "clipboard", label: "common.tabs.orders" },
] as const satisfies { name: keyof TabParams; component: ComponentType; icon: string; label: string }[];

export function MainTabs() {
  const t = useWords();
  const { colors, borderWidth, shadow, target, helm } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const vessels = useVessels();
  const vessel = useActiveVessel();
  if (!vessel)
    return vessels.data ? (
      <FirstRun />
    ) : (
      <Page>
        <Loaded query={vessels}>{() => null}</Loaded>
      </Page>
    );
  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <VesselHeader vessel={vessel} />
      <Tabs.Navigator
        screenLayout={({ children }) => <VesselScope vessel={vessel}>{children}</VesselScope>}
        screenOptions={{
          headerShown: false,
          tabBarHideOnKeyboard: true,
          tabBarLabelPosition: "below-icon",
          tabBarStyle: {
            height: target + space.page + bottom,
            paddingTop: space.xs,
            borderTopLeftRadius: radius.bar,
            borderTopRightRadius: radius.bar,
            borderWidth,
            borderTopWidth: borderWidth,
            borderBottomWidth: 0,
            borderColor: colors.line,
            boxShadow: shadow,
          },
        }}
      >
        {TABS.map(({ name, component, icon, label }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{
              tabBarAccessibilityLabel: t(label),
              tabBarIcon: ({ focused }) => (
                <Icon name={focused ? icon : `${icon}-outline`} size={24} ink={focused ? "primary" : "muted"} />
              ),
              tabBarLabel: ({ focused }) => (
                <Text
                  variant="caption"
                  ink={focused ? "primary" : "muted"}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                  style={{ fontSize: helm ? 12 : 11, marginHorizontal: -space.xs }}
                >
                  {t(label)}
                </Text>
              ),
            }}
          />
        ))}
      </Tabs.Navigator>
    </View>
  );
}
