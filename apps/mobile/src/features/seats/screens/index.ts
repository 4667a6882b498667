import type { ScreenEntry } from "@/lib/screens";
import { InviteScreen } from "./invite-screen";
import { JoinScreen } from "./join-screen";
import { SeatActivityScreen } from "./seat-activity-screen";
import { SeatScreen } from "./seat-screen";
import { SeatsScreen } from "./seats-screen";

declare module "@/lib/screens" {
  interface ScreenParams {
    Seats: { workspaceId: string };
    Seat: { workspaceId: string; seatId: string };
    Invite: { workspaceId: string };
    SeatActivity: { workspaceId: string };
    Join: { token: string } | undefined;
  }
}

export const seatScreens: ScreenEntry[] = [
  { name: "Seats", component: SeatsScreen, path: "workspaces/:workspaceId/seats" },
  { name: "Seat", component: SeatScreen, path: "workspaces/:workspaceId/seats/:seatId" },
  { name: "Invite", component: InviteScreen, path: "workspaces/:workspaceId/invite" },
  { name: "SeatActivity", component: SeatActivityScreen, path: "workspaces/:workspaceId/activity" },
  { name: "Join", component: JoinScreen, path: "join", audience: "anyone" },
];
