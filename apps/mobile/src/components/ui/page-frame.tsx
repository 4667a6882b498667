import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { createContext, useContext, type ReactNode } from "react";
import { KeyboardAvoidingView, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { VesselContext } from "@/services/api/vessels";
import { COLUMN_WIDTH, space, themedStyles } from "@/theme";
import { IconButton } from "./button";
import { Column } from "./layout";
import { Text } from "./text";
import { TopBar } from "./top-bar";

export const pageColumn: ViewStyle = {
  width: "100%",
  maxWidth: COLUMN_WIDTH,
  alignSelf: "center",
  padding: space.page,
};

/** What the app shows under every top bar, such as the state of the connection. */
export const PageBannerContext = createContext<ReactNode>(null);

export interface FrameProps {
  /** Gives the screen a top bar with a way back. Tabs have theirs already. */
  title?: string;
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Stays above the keyboard and the home bar: the screen's main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The bars around a screen whose body does its own scrolling. */
export function PageFrame({ title, actions, footer, children }: FrameProps) {
  const t = useWords();
  const styles = useStyles();
  const go = useGo();
  const vessel = useContext(VesselContext);
  const banner = useContext(PageBannerContext);
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const clearOfEdges = { paddingTop: title || inTabs ? 0 : top, paddingBottom: inTabs ? 0 : bottom };
  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding as iOS does.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={inTabs ? 0 : -bottom} style={styles.page}>
      <View style={[styles.fill, clearOfEdges]}>
        {title ? (
          <TopBar>
            {go.canGoBack() && <IconButton icon="arrow-back" label={t("common.back")} onPress={() => go.goBack()} />}
            <Column gap="none" grow style={styles.titles}>
              <Text variant="heading" role="heading" numberOfLines={2}>
                {title}
              </Text>
              {vessel && (
                <Text variant="caption" ink="muted" numberOfLines={1}>
                  {vessel.name}
                </Text>
              )}
            </Column>
            {actions}
          </TopBar>
        ) : null}
        {banner}
        <View style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>{children}</View>
        {footer ? (
          <View style={!inTabs && styles.footerBar}>
            <Column gap="sm" style={[pageColumn, styles.footer]}>
              {footer}
            </Column>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, borderWidth }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  titles: { padding: space.xs },
  footerBar: { backgroundColor: colors.surface, borderTopWidth: borderWidth, borderColor: colors.line },
  footer: { paddingVertical: space.md },
}));
