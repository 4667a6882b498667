import type { Vessel } from "@ledger/shared";
import { Icon, Line, Text, TopBar } from "@/components/ui";
import { space } from "@/theme";

export function VesselHeader({ vessel }: { vessel: Vessel }) {
  return (
    <TopBar>
      <Line grow style={{ paddingLeft: space.md }}>
        <Icon name="boat" />
        <Text variant="heading">{vessel.name}</Text>
      </Line>
    </TopBar>
  );
}
