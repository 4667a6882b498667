import type { TextStyle } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 } as const;
export const radius = { tag: 10, control: 14, panel: 20, bar: 24, round: 999 } as const;
export const COLUMN_WIDTH = 720;

export const fonts = { regular: "Manrope-Medium", bold: "Manrope-Bold", heavy: "Manrope-ExtraBold" } as const;

export type Tone = "neutral" | "info" | "good" | "warning" | "danger";
export type TextVariant = "title" | "heading" | "subheading" | "strong" | "body" | "small" | "caption";

export interface Theme {
  helm: boolean;
  colors: Record<
    | "page"
    | "surface"
    | "tint"
    | "line"
    | "outline"
    | "text"
    | "muted"
    | "primary"
    | "onPrimary"
    | "accent"
    | "mark"
    | "pressed"
    | "scrim",
    string
  >;
  tones: Record<Tone, { text: string; fill: string; line: string }>;
  type: Record<TextVariant, TextStyle>;
  borderWidth: number;
  shadow: string | undefined;
  /** The least height and width of anything tapped. */
  target: number;
}

function typeScale(boost: number, bodyFont: string): Theme["type"] {
  const style = (size: number, fontFamily: string): TextStyle => ({
    fontFamily,
    fontSize: size + boost,
    lineHeight: Math.round((size + boost) * 1.42),
  });
  return {
    title: style(24, fonts.heavy),
    heading: style(18, fonts.heavy),
    subheading: style(16, fonts.heavy),
    strong: style(15, fonts.bold),
    body: style(15, bodyFont),
    small: style(13, bodyFont),
    caption: style(12, fonts.bold),
  };
}

export const dayTheme: Theme = {
  helm: false,
  colors: {
    page: "#F8FAFD",
    surface: "#FFFFFF",
    tint: "#EEF3FA",
    line: "#D8E1EE",
    outline: "#7D8CA3",
    text: "#1B2638",
    muted: "#526077",
    primary: "#12335F",
    onPrimary: "#FFFFFF",
    accent: "#C9A227",
    mark: "#FCEBA8",
    pressed: "rgba(18, 51, 95, 0.14)",
    scrim: "rgba(11, 22, 41, 0.5)",
  },
  tones: {
    neutral: { text: "#44526A", fill: "#F0F3F8", line: "#D8E1EE" },
    info: { text: "#12335F", fill: "#E6EFFB", line: "#BBD0EE" },
    good: { text: "#14603A", fill: "#E6F6EC", line: "#B1DFC3" },
    warning: { text: "#6F5000", fill: "#FFF6DA", line: "#E8D089" },
    danger: { text: "#A81E1E", fill: "#FDEEEE", line: "#F0BDBD" },
  },
  type: typeScale(0, fonts.regular),
  borderWidth: 1,
  shadow: "0 2px 10px rgba(11, 22, 41, 0.07)",
  target: 48,
};

const inked = (color: string) => ({ text: color, fill: "#FFFFFF", line: color });

export const helmTheme: Theme = {
  helm: true,
  colors: {
    page: "#FFFFFF",
    surface: "#FFFFFF",
    tint: "#FFFFFF",
    line: "#000000",
    outline: "#000000",
    text: "#000000",
    muted: "#000000",
    primary: "#000000",
    onPrimary: "#FFFFFF",
    accent: "#000000",
    mark: "#FFF200",
    pressed: "rgba(0, 0, 0, 0.25)",
    scrim: "rgba(0, 0, 0, 0.75)",
  },
  tones: {
    neutral: inked("#000000"),
    info: inked("#000000"),
    good: inked("#004D1F"),
    warning: inked("#573C00"),
    danger: inked("#8F0000"),
  },
  type: typeScale(2, fonts.bold),
  borderWidth: 2,
  shadow: undefined,
  target: 56,
};
