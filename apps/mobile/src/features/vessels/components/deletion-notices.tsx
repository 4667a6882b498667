import { View, type StyleProp, type ViewStyle } from "react-native";
import { Column, IconButton, Line, Notice } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo } from "@/lib/screens";
import { useWorkspaces } from "@/services/api/workspaces";
import { useAccount } from "@/store/account-store";

/** Says that the account, or this workspace, is going to be purged. */
export function DeletionNotices({ workspaceId, style }: { workspaceId?: string; style?: StyleProp<ViewStyle> }) {
  const t = useWords();
  const go = useGo();
  const { day } = useFormats();
  const accountPurgeAt = useAccount(({ user }) => user?.purgeAt);
  const workspace = useWorkspaces().data?.find(({ id }) => id === workspaceId);
  const message = [
    workspace?.purgeAt && t("vessels.workspacePurge", { name: workspace.name, date: day(workspace.purgeAt) }),
    accountPurgeAt && t("vessels.accountPurge", { date: day(accountPurgeAt) }),
  ]
    .filter(Boolean)
    .join(" ");
  if (!message) return null;
  const notice = <Notice tone="danger" icon="trash-outline" message={message} />;
  if (!accountPurgeAt && workspace?.role !== "admin") return <View style={style}>{notice}</View>;
  return (
    <Line gap="xs" style={style}>
      <Column grow>{notice}</Column>
      <IconButton icon="chevron-forward" label={t("vessels.reviewDeletion")} onPress={() => go.navigate("Deletion")} />
    </Line>
  );
}
