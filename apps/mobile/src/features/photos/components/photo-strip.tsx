import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { ServerThumbnail } from "@/components/server-file";
import { Column, Icon, IconButton, Line, Notice, Touch } from "@/components/ui";
import { useWords } from "@/i18n";
import { urlOf } from "@/services/api";
import { radius, themedStyles } from "@/theme";
import type { PhotoUploads } from "../hooks/use-photo-uploads";
import { PhotoZoom } from "./photo-zoom";

const TILE = 88;

interface Props {
  photoKeys: string[];
  onRemove?(key: string): void;
  /** Shows the photos that are on their way. */
  uploads?: PhotoUploads;
  /** With `uploads`, offers the camera and the library until there are this many. */
  addUpTo?: number;
}

export function AddPhotoButtons({ uploads, most }: { uploads: PhotoUploads; most?: number }) {
  const t = useWords();
  const disabled = most !== undefined && most < 1;
  return (
    <Line gap="none">
      <IconButton
        icon="camera-outline"
        label={t("documents.photos.take")}
        disabled={disabled}
        onPress={() => uploads.add("camera", most)}
      />
      <IconButton
        icon="images-outline"
        label={t("documents.photos.choose")}
        disabled={disabled}
        onPress={() => uploads.add("library", most)}
      />
    </Line>
  );
}

function Tile({ number, onRemove, children }: { number: number; onRemove?(): void; children: ReactNode }) {
  const t = useWords();
  const styles = useStyles();
  return (
    <View>
      {children}
      {onRemove && (
        <Touch aria-label={t("documents.photos.remove", { number })} onPress={onRemove} style={styles.corner}>
          <View style={styles.cross}>
            <Icon name="close" size={18} ink="onPrimary" />
          </View>
        </Touch>
      )}
    </View>
  );
}

export function PhotoStrip({ photoKeys, onRemove, uploads, addUpTo = 0 }: Props) {
  const t = useWords();
  const styles = useStyles();
  const [zoomed, setZoomed] = useState<string>();
  const pending = uploads?.pending ?? [];
  const room = addUpTo - photoKeys.length - pending.length;
  if (!photoKeys.length && !pending.length && room < 1) return null;
  const nameOf = (key: string): string => t("documents.photos.photo", { number: photoKeys.indexOf(key) + 1 });
  return (
    <Column gap="sm">
      <Line wrap>
        {photoKeys.map((key, index) => (
          <Tile key={key} number={index + 1} onRemove={onRemove && (() => onRemove(key))}>
            <Touch aria-label={nameOf(key)} onPress={() => setZoomed(key)} style={styles.tile}>
              <Icon name="image-outline" size={28} ink="muted" />
              <ServerThumbnail url={urlOf("getPhoto", { key, size: "small" })} />
            </Touch>
          </Tile>
        ))}
        {pending.map(({ key, uri, problem }, index) => (
          <Tile key={key} number={photoKeys.length + index + 1} onRemove={() => uploads?.cancel(key)}>
            <View style={styles.tile}>
              <Image source={{ uri }} accessibilityLabel="" style={[StyleSheet.absoluteFill, styles.faint]} />
              {problem ? (
                <Icon name="alert-circle" size={28} ink="danger" />
              ) : (
                <ActivityIndicator aria-label={t("documents.upload.sending")} />
              )}
            </View>
          </Tile>
        ))}
        {uploads && room > 0 && <AddPhotoButtons uploads={uploads} most={room} />}
      </Line>
      {pending.map(({ key, problem }) => problem && <Notice key={key} tone="danger" message={problem} />)}
      {zoomed && <PhotoZoom photoKey={zoomed} title={nameOf(zoomed)} onClose={() => setZoomed(undefined)} />}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, borderWidth }) => ({
  tile: {
    width: TILE,
    height: TILE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.control,
    borderWidth,
    borderColor: colors.line,
    backgroundColor: colors.tint,
  },
  faint: { opacity: 0.35 },
  corner: { position: "absolute", top: -6, right: -6, alignItems: "center", borderRadius: radius.round },
  cross: { padding: 3, borderRadius: radius.round, backgroundColor: colors.primary },
}));
