import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWords } from "@/i18n";
import { COLUMN_WIDTH, radius, space, themedStyles } from "@/theme";
import { IconButton } from "./button";
import { Column, Line } from "./layout";
import { Text } from "./text";

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
}

/** Rises over the screen while it is mounted. iOS shows one modal at a time, so close it before opening another. */
export function Sheet({ title, onClose, children, footer }: Props) {
  const t = useWords();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose} aria-label={title}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xxl }]}>
        <Pressable style={StyleSheet.absoluteFill} onPress={onClose} aria-hidden tabIndex={-1} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + space.sm }]}>
          <Line style={styles.top}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </Line>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer && <Column style={styles.body}>{footer}</Column>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: "flex-end", alignItems: "center", backgroundColor: colors.scrim },
  sheet: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
  },
  top: { paddingLeft: space.page, paddingRight: space.sm, paddingVertical: space.sm },
  title: { flex: 1 },
  body: { paddingHorizontal: space.page, paddingVertical: space.sm, gap: space.md },
}));
