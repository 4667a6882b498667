import { MIN_PASSWORD_LENGTH } from "@ledger/shared";
import { useState } from "react";
import { TextInput } from "react-native-paper";
import { FormText } from "@/components/form";
import { Icon } from "@/components/ui";
import { useWords } from "@/i18n";

interface Props {
  name: string;
  label: string;
  hint?: string;
  isNew?: boolean;
  onSubmitEditing?(): void;
}

export function PasswordField({ isNew, hint, ...props }: Props) {
  const t = useWords();
  const [hidden, setHidden] = useState(true);
  return (
    <FormText
      {...props}
      hint={isNew ? t("auth.passwordHint", { limit: MIN_PASSWORD_LENGTH }) : hint}
      secureTextEntry={hidden}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      right={
        <TextInput.Icon
          icon={() => <Icon name={hidden ? "eye-outline" : "eye-off-outline"} size={24} />}
          accessibilityLabel={t(hidden ? "auth.show" : "auth.hide")}
          hitSlop={8}
          onPress={() => setHidden(!hidden)}
        />
      }
    />
  );
}
