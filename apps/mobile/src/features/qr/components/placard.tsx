import { INK, PLACARD, placardLines, type QrAccess } from "@ledger/shared";
import type { Ref } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import Svg, { G, Rect, Text } from "react-native-svg";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useVessel } from "@/services/api/vessels";
import { helmTheme, useTheme } from "@/theme";

const SHOWN_WIDTH = 280;
const PNG_SCALE = 2;
/** Scanners need about four modules of white around a code. */
const QUIET_ZONE = 50;

/** The placard as a PNG, in base64. */
export const placardPng = (svg: Svg): Promise<string> =>
  new Promise((resolve) =>
    // Android and iOS break base64 into lines.
    svg.toDataURL((base64) => resolve(base64.replace(/\s/g, "")), {
      width: PLACARD.width * PNG_SCALE,
      height: PLACARD.height * PNG_SCALE,
    }),
  );

export function Placard({ code, ref }: { code: QrAccess; ref: Ref<Svg> }) {
  const t = useWords();
  const { colors } = useTheme();
  const lines = placardLines(useVessel().name, code, t, useFormats());
  const { width, height, band } = PLACARD;
  return (
    <View role="img" aria-label={lines.map(({ text }) => text).join(", ")} style={{ alignSelf: "center" }}>
      <Svg ref={ref} width={SHOWN_WIDTH} height={(SHOWN_WIDTH * height) / width} viewBox={`0 0 ${width} ${height}`}>
        <Rect width={width} height={height} fill={INK.paper} stroke={colors.primary} strokeWidth={8} />
        <Rect width={width} height={band} fill={colors.primary} />
        <Rect y={band} width={width} height={6} fill={colors.accent} />
        <G transform={`translate(${PLACARD.code.x} ${PLACARD.code.y})`}>
          <QRCode
            value={code.url}
            size={PLACARD.code.size}
            quietZone={QUIET_ZONE}
            ecl="Q"
            color={helmTheme.colors.text}
            backgroundColor={INK.paper}
          />
        </G>
        {lines.map(({ text, y, size, bold, onBand }) => (
          <Text
            key={y}
            x={width / 2}
            y={y}
            textAnchor="middle"
            fontFamily="Helvetica, Arial, sans-serif"
            fontSize={size}
            fontWeight={bold ? "bold" : "normal"}
            fill={onBand ? INK.paper : colors.text}
          >
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
}
