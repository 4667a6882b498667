import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ServerFile } from "@/components/server-file";
import { IconButton, Text, TopBar } from "@/components/ui";
import { ZoomableImage } from "@/components/zoomable-image";
import { useWords } from "@/i18n";
import { urlOf } from "@/services/api";
import { useTheme } from "@/theme";

export function PhotoZoom({ photoKey, title, onClose }: { photoKey: string; title: string; onClose(): void }) {
  const t = useWords();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose} aria-label={title}>
      <View style={{ flex: 1, paddingBottom: bottom, backgroundColor: colors.page }}>
        <TopBar>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </TopBar>
        <ServerFile url={urlOf("getPhoto", { key: photoKey })}>
          {(uri) => <ZoomableImage uri={uri} label={title} />}
        </ServerFile>
      </View>
    </Modal>
  );
}
