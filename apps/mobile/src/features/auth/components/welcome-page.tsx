import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Column, Icon, Page, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { radius, space, themedStyles, useTheme } from "@/theme";

const SWELL = "M0 14 Q25 2 50 14 T100 14 T150 14 T200 14 T250 14 T300 14 T350 14 T400 14";

/** The page of whoever is not aboard yet. */
export function WelcomePage({ children }: { children: ReactNode }) {
  const t = useWords();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Page>
      <Column gap="lg" style={styles.column}>
        <View style={styles.hero}>
          <Column gap="sm" style={styles.words}>
            <Icon name="boat" size={56} ink="onPrimary" />
            <Text variant="title" ink="onPrimary" role="heading" centred>
              {t("common.appName")}
            </Text>
            <Text variant="small" ink="onPrimary" centred>
              {t("auth.tagline")}
            </Text>
          </Column>
          <Svg width="100%" height={36} viewBox="0 0 400 36" preserveAspectRatio="none" aria-hidden>
            <Path d={`${SWELL} V36 H0 Z`} fill={colors.onPrimary} opacity={0.14} />
            <Path d={SWELL} stroke={colors.accent} strokeWidth={2} fill="none" />
          </Svg>
        </View>
        {children}
      </Column>
    </Page>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  column: { width: "100%", maxWidth: 440, alignSelf: "center" },
  hero: { backgroundColor: colors.primary, borderRadius: radius.bar, overflow: "hidden" },
  words: { alignItems: "center", padding: space.page, paddingBottom: space.xs },
}));
