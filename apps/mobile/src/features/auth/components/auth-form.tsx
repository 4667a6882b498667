import { magicLinkFields, signInFields, signUpFields } from "@ledger/shared";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import type { z } from "zod";
import { FormText, SubmitButton, useSchemaForm } from "@/components/form";
import { Button, Column, Notice, Panel, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { callApi } from "@/services/api";
import { useServerStatus } from "@/services/api/server-status";
import { rememberSignIn, useAccount } from "@/store/account-store";
import { PasswordField } from "./password-field";

type Mode = "signIn" | "signUp" | "link" | "reset";
type Fields = { email: string; password?: string; displayName?: string | null };

const SCHEMAS: Record<Mode, z.ZodType<Fields, Fields>> = {
  signIn: signInFields,
  signUp: signUpFields,
  link: magicLinkFields,
  reset: magicLinkFields,
};

const OTHER_WAYS: Record<Mode, Mode[]> = {
  signIn: ["signUp", "link", "reset"],
  signUp: ["signIn"],
  link: ["signIn"],
  reset: ["signIn"],
};

export function AuthForm({ start = "signIn", email = "" }: { start?: Mode; email?: string }) {
  const t = useWords();
  const [mode, setMode] = useState(start);
  const [mailedTo, setMailedTo] = useState<string>();
  const mailIsOff = useServerStatus()?.mail === false;
  const form = useSchemaForm(SCHEMAS[mode], { email, password: "", displayName: "" });
  const byLink = mode === "link" || mode === "reset";

  async function submit({ email, password = "", displayName }: Fields): Promise<void> {
    useAccount.setState({ askPassword: mode === "reset" });
    if (mode === "signIn") return rememberSignIn(await callApi("signIn", { email, password }));
    if (mode === "signUp") return rememberSignIn(await callApi("signUp", { email, password, displayName }));
    await callApi("requestMagicLink", { email });
    setMailedTo(email);
  }

  function switchTo(next: Mode): void {
    form.clearErrors();
    setMailedTo(undefined);
    setMode(next);
  }

  return (
    <FormProvider {...form}>
      <Panel title={t(`auth.title.${mode}`)} icon={byLink ? "mail-outline" : "log-in-outline"}>
        {byLink && <Text ink="muted">{t(`auth.about.${mode}`)}</Text>}
        {mode === "signUp" && <FormText name="displayName" label={t("auth.name")} autoComplete="name" />}
        <FormText
          name="email"
          label={t("auth.email")}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
        />
        {!byLink && (
          <PasswordField
            name="password"
            label={t("auth.password")}
            isNew={mode === "signUp"}
            onSubmitEditing={() => void form.submit(submit)}
          />
        )}
        {mailedTo ? (
          <Notice
            tone={mailIsOff ? "warning" : "good"}
            message={t(mailIsOff ? "auth.notMailed" : "auth.mailed", { email: mailedTo })}
          />
        ) : null}
        <SubmitButton form={form} submitLabel={t(byLink ? "auth.sendLink" : `auth.title.${mode}`)} onSubmit={submit} />
        <Column gap="none">
          {OTHER_WAYS[mode].map((other, index) => (
            <Button
              key={other}
              look={index ? "quiet" : "secondary"}
              label={t(mode === "signUp" ? "auth.haveAccount" : `auth.goTo.${other}`)}
              onPress={() => switchTo(other)}
            />
          ))}
        </Column>
      </Panel>
    </FormProvider>
  );
}
