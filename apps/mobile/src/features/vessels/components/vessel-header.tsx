import type { Vessel } from "@ledger/shared";
import { useState } from "react";
import { Column, Icon, IconButton, Line, pageColumn, Text, TopBar, Touch } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useWorkspaces } from "@/services/api/workspaces";
import { radius, space } from "@/theme";
import { DeletionNotices } from "./deletion-notices";
import { VesselSwitcher } from "./vessel-switcher";

export function VesselHeader({ vessel }: { vessel: Vessel }) {
  const t = useWords();
  const go = useGo();
  const [switching, setSwitching] = useState(false);
  const workspace = useWorkspaces().data?.find(({ id }) => id === vessel.workspaceId);
  return (
    <>
      <TopBar>
        <Touch
          aria-label={t("vessels.switchFrom", { name: vessel.name })}
          onPress={() => setSwitching(true)}
          style={{ flex: 1, paddingHorizontal: space.md, borderRadius: radius.control }}
        >
          <Line gap="md">
            <Icon name="boat" size={26} />
            <Column gap="none" grow>
              <Line gap="xs">
                <Text variant="heading" numberOfLines={1}>
                  {vessel.name}
                </Text>
                <Icon name="chevron-down" />
              </Line>
              <Text variant="caption" ink="muted" numberOfLines={1}>
                {[workspace?.name, t(`fleet.roles.${vessel.role}`)].filter(Boolean).join(" · ")}
              </Text>
            </Column>
          </Line>
        </Touch>
        <IconButton icon="settings-outline" label={t("settings.title")} onPress={() => go.navigate("Settings")} />
      </TopBar>
      <DeletionNotices workspaceId={vessel.workspaceId} style={[pageColumn, { paddingVertical: space.sm }]} />
      {switching && <VesselSwitcher active={vessel} onClose={() => setSwitching(false)} />}
    </>
  );
}
