import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { Loading, Notice } from "@/components/ui";
import { useWords } from "@/i18n";
import { prepareQrDecoder } from "@/lib/qr-decoder";
import { radius } from "@/theme";

export function Scanner({ onScanned }: { onScanned(text: string): void }) {
  const t = useWords();
  const [, requestPermission] = useCameraPermissions();
  const [state, setState] = useState<"starting" | "ready" | "failed">("starting");
  useEffect(() => {
    Promise.all([requestPermission(), prepareQrDecoder()]).then(
      ([{ granted }]) => setState(granted ? "ready" : "failed"),
      () => setState("failed"),
    );
  }, [requestPermission]);
  if (state === "starting") return <Loading />;
  if (state === "failed") return <Notice tone="warning" message={t("qr.noCamera")} />;
  return (
    <View
      style={{
        aspectRatio: 1,
        maxHeight: 420,
        borderRadius: radius.panel,
        overflow: "hidden",
        alignSelf: "center",
        width: "100%",
      }}
    >
      <CameraView
        style={{ flex: 1 }}
        barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
        onBarcodeScanned={({ data }) => onScanned(data)}
        onMountError={() => setState("failed")}
      />
    </View>
  );
}
