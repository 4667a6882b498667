import { authScreens } from "@/features/auth/screens";
import { diagnoseScreens } from "@/features/diagnose/screens";
import { documentScreens } from "@/features/documents/screens";
import { equipmentScreens } from "@/features/equipment/screens";
import { historyScreens } from "@/features/history/screens";
import { offlineScreens } from "@/features/offline/screens";
import { orderScreens } from "@/features/orders/screens";
import { qrScreens } from "@/features/qr/screens";
import { seatScreens } from "@/features/seats/screens";
import { settingsScreens } from "@/features/settings/screens";
import { vesselScreens } from "@/features/vessels/screens";
import type { ScreenEntry } from "@/lib/screens";

export const allScreens: ScreenEntry[] = [
  ...authScreens,
  ...diagnoseScreens,
  ...documentScreens,
  ...equipmentScreens,
  ...historyScreens,
  ...offlineScreens,
  ...orderScreens,
  ...qrScreens,
  ...seatScreens,
  ...settingsScreens,
  ...vesselScreens,
];
