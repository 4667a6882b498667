import type { ScreenEntry } from "@/lib/screens";

declare module "@/lib/screens" {
  interface ScreenParams {
    EquipmentDetail: { vesselId: string; equipmentId: string };
    EquipmentForm: { vesselId: string; equipmentId?: string };
  }
}

export const equipmentScreens: ScreenEntry[] = [];
