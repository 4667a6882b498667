import { Snackbar } from "react-native-paper";
import { create } from "zustand";
import { COLUMN_WIDTH, radius } from "@/theme";
import { Text } from "./text";

/** Above the tab bar and any footer. */
const LIFT = 84;

const useToast = create(() => ({ message: "", visible: false }));

export const toast = (message: string): void => useToast.setState({ message, visible: true });

export function ToastHost() {
  const { message, visible } = useToast();
  return (
    <Snackbar
      key={message}
      visible={visible}
      duration={Math.max(4000, message.length * 70)}
      onDismiss={() => useToast.setState({ visible: false })}
      wrapperStyle={{ bottom: LIFT, maxWidth: COLUMN_WIDTH, alignSelf: "center", pointerEvents: "none" }}
      style={{ borderRadius: radius.control, pointerEvents: "none" }}
    >
      <Text ink="onPrimary">{message}</Text>
    </Snackbar>
  );
}
