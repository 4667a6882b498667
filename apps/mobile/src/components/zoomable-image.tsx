import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useWords } from "@/i18n";
import { IconButton, Line } from "./ui";

const MAX_SCALE = 12;
const STEP = 1.6;
const WHOLE = { scale: 1, x: 0, y: 0 };

const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

/** Fills its parent. Pinch, drag and double tap; the buttons do the same for a gloved hand or a mouse. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const t = useWords();
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [view, setView] = useState(WHOLE);

  const inFrame = ({ scale, x, y }: typeof WHOLE): typeof WHOLE => {
    const [slackX, slackY] = [(width * (scale - 1)) / 2, (height * (scale - 1)) / 2];
    return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
  };

  /** Keeps the point under the fingers where it is. */
  const zoom = (factor: number, atX = width / 2, atY = height / 2): void =>
    setView(({ scale, x, y }) => {
      const grown = clamp(scale * factor, 1, MAX_SCALE) / scale;
      const [fromX, fromY] = [atX - width / 2, atY - height / 2];
      return inFrame({ scale: scale * grown, x: fromX + (x - fromX) * grown, y: fromY + (y - fromY) * grown });
    });

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => zoom(scaleChange, focalX, focalY)),
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) =>
        setView((now) => inFrame({ ...now, x: now.x + changeX, y: now.y + changeY })),
      ),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onEnd(({ x, y }) => zoom(view.scale > 1 ? 0 : 3, x, y)),
  );
  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];

  // Its own root, because on Android a modal lies outside the app's.
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures}>
        <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          <View style={[styles.picture, { transform }]}>
            <Image
              source={{ uri }}
              accessibilityLabel={label}
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="none"
              style={styles.picture}
            />
          </View>
        </View>
      </GestureDetector>
      <Line style={styles.controls}>
        <IconButton
          icon="remove"
          label={t("documents.viewer.zoomOut")}
          disabled={view.scale <= 1}
          onPress={() => zoom(1 / STEP)}
        />
        <IconButton icon="scan-outline" label={t("documents.viewer.fit")} onPress={() => setView(WHOLE)} />
        <IconButton icon="add" label={t("documents.viewer.zoomIn")} onPress={() => zoom(STEP)} />
      </Line>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  picture: { flex: 1, pointerEvents: "none" },
  controls: { justifyContent: "center" },
});
