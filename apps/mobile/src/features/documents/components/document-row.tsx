import { equipmentLabel, PDF_TYPE, type VaultDocument } from "@ledger/shared";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Progress, ServerThumbnail } from "@/components/server-file";
import { Icon, IconButton, ListRow, Tag } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useMay } from "@/services/api/vessels";
import { useRows } from "@/services/offline";
import { useDownloadShare, useKeptFiles } from "@/services/offline/downloads";
import { useOnline } from "@/store/connection-store";
import { space, themedStyles } from "@/theme";
import { fileUrl, thumbnailUrl } from "../hooks/document-actions";
import { useSuggestedLinks } from "../hooks/document-queries";
import { useFileSize } from "../hooks/use-file-size";
import { DocumentSheet } from "./document-sheet";

function ReadingTag({
  document: { indexStatus, unreadableReason, pagesRead, pageCount },
}: {
  document: VaultDocument;
}) {
  const t = useWords();
  if (indexStatus === "unreadable")
    return <Tag tone="warning" label={t(`documents.unreadable.${unreadableReason ?? "damaged"}`)} />;
  if (indexStatus !== "pending") return null;
  return (
    <Tag
      tone="info"
      icon="hourglass-outline"
      label={pageCount ? t("documents.readingPage", { page: pagesRead, pages: pageCount }) : t("documents.reading")}
    />
  );
}

interface Props {
  document: VaultDocument;
  card?: boolean;
  /** In place of the menu. */
  action?: ReactNode;
}

export function DocumentRow({ document, card, action }: Props) {
  const t = useWords();
  const go = useGo();
  const styles = useStyles();
  const sizeOf = useFileSize();
  const online = useOnline();
  const [menu, setMenu] = useState(false);
  const { id, vesselId, title, pageCount, equipmentIds } = document;
  const kept = useKeptFiles()(fileUrl(document));
  const share = useDownloadShare(fileUrl(document));
  const linked = useRows("equipment").filter((item) => equipmentIds.includes(item.id));
  const unlinked = useMay("editLedger") && !linked.length && !document.attachment;
  const suggested = useSuggestedLinks(document, unlinked && document.indexStatus === "ready");
  const isPdf = document.mimeType === PDF_TYPE;
  const facts = [
    isPdf && pageCount && t("documents.pages", { count: pageCount }),
    sizeOf(document.sizeBytes),
    ...linked.map(equipmentLabel),
  ];
  return (
    <>
      <ListRow
        card={card}
        title={title}
        detail={facts.filter(Boolean).join(" · ")}
        picture={
          <View style={styles.thumbnail}>
            <Icon name={isPdf ? "document-text-outline" : "image-outline"} size={24} ink="muted" />
            {document.unreadableReason !== "password" && <ServerThumbnail url={thumbnailUrl(document)} />}
          </View>
        }
        tags={
          <>
            <ReadingTag document={document} />
            {unlinked && suggested.length > 0 && (
              <Tag tone="info" icon="link-outline" label={t("documents.linkSuggested")} />
            )}
            {kept && <Tag tone="good" icon="checkmark-circle-outline" label={t("documents.offline.kept")} />}
            {!kept && !online && <Tag icon="cloud-offline-outline" label={t("documents.offline.whenOnline")} />}
          </>
        }
        action={
          action ?? <IconButton icon="ellipsis-vertical" label={t("documents.options")} onPress={() => setMenu(true)} />
        }
        onPress={() => go.navigate("DocumentViewer", { vesselId, documentId: id })}
      >
        {share !== undefined && <Progress share={share} label={t("documents.offline.downloading")} />}
      </ListRow>
      {menu && <DocumentSheet document={document} onClose={() => setMenu(false)} />}
    </>
  );
}

const useStyles = themedStyles(({ colors, borderWidth }) => ({
  thumbnail: {
    width: 52,
    height: 68,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: space.sm,
    borderWidth,
    borderColor: colors.line,
    backgroundColor: colors.tint,
  },
}));
