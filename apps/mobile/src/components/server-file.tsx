import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { useWords } from "@/i18n";
import { OfflineError } from "@/services/api";
import { useDownloadShare, useServerFile } from "@/services/offline/downloads";
import { Blank, Button, Failed, Loading } from "./ui";

export function Progress({ share, label }: { share: number; label: string }) {
  // On the web, Paper's bar takes all the height that its parent gives.
  return (
    <View style={{ height: 6 }}>
      <ProgressBar progress={share} aria-label={label} style={{ height: 6, borderRadius: 3 }} />
    </View>
  );
}

/** Draws its children once the file is on the device. */
export function ServerFile({ url, children }: { url: string; children(uri: string): ReactNode }) {
  const t = useWords();
  const { data: uri, error, refetch } = useServerFile(url);
  const share = useDownloadShare(url);
  if (uri) return children(uri);
  if (error instanceof OfflineError) {
    return (
      <Blank icon="cloud-offline-outline" message={t("documents.offline.whenOnline")}>
        <Button look="secondary" label={t("common.retry")} onPress={refetch} />
      </Blank>
    );
  }
  if (error) return <Failed error={error} onRetry={refetch} />;
  if (share === undefined) return <Loading />;
  return (
    <Blank icon="cloud-download-outline" message={t("documents.offline.downloading")}>
      <Progress share={share} label={t("documents.offline.downloading")} />
    </Blank>
  );
}

/** Covers its parent once it has arrived, so that whatever lies beneath stands in for it. */
export function ServerThumbnail({ url }: { url: string }) {
  const { data: uri } = useServerFile(url);
  return uri ? (
    <Image source={{ uri }} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
  ) : null;
}
