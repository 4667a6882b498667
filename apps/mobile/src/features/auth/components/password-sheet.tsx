import { passwordFields } from "@ledger/shared";
import { FormSheet, useSchemaForm } from "@/components/form";
import { Text, toast } from "@/components/ui";
import { useWords } from "@/i18n";
import { callApi } from "@/services/api";
import { useAccount } from "@/store/account-store";
import { PasswordField } from "./password-field";

export function PasswordSheet({ onClose, justMailed }: { onClose(): void; justMailed?: boolean }) {
  const t = useWords();
  const hasPassword = useAccount(({ user }) => user?.hasPassword);
  const needsCurrent = hasPassword && !justMailed;
  const form = useSchemaForm(passwordFields, { password: "", currentPassword: needsCurrent ? "" : undefined });
  return (
    <FormSheet
      title={t("auth.setPassword")}
      onClose={onClose}
      form={form}
      onSubmit={async (fields) => {
        await callApi("setPassword", fields);
        useAccount.setState(({ user }) => ({ user: user && { ...user, hasPassword: true } }));
        toast(t("auth.passwordSet"));
        onClose();
      }}
    >
      {!hasPassword && <Text ink="muted">{t("auth.noPassword")}</Text>}
      {needsCurrent && (
        <PasswordField name="currentPassword" label={t("auth.currentPassword")} hint={t("auth.currentPasswordHint")} />
      )}
      <PasswordField name="password" label={t("auth.newPassword")} isNew />
    </FormSheet>
  );
}

/** Shows by itself after a magic link, to whoever has no password or has forgotten theirs. */
export function PasswordOffer() {
  const wanted = useAccount(({ askPassword }) => askPassword);
  return wanted && <PasswordSheet justMailed onClose={() => useAccount.setState({ askPassword: false })} />;
}
