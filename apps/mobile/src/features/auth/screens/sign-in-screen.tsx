import { signInFields, signUpFields } from "@ledger/shared";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { FormText, SubmitButton, useSchemaForm } from "@/components/form";
import { Button, Page, Panel, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { callApi } from "@/services/api";
import { rememberSignIn } from "@/store/account-store";

export function SignInScreen() {
  const t = useWords();
  const [isNew, setIsNew] = useState(false);
  const form = useSchemaForm(isNew ? signUpFields : signInFields, { email: "", password: "" });
  const title = t(isNew ? "auth.signUp" : "auth.signIn");
  return (
    <Page>
      <Text variant="title" ink="primary" role="heading">
        {t("common.appName")}
      </Text>
      <FormProvider {...form}>
        <Panel title={title} icon="log-in-outline">
          <FormText name="email" label={t("auth.email")} inputMode="email" autoCapitalize="none" autoComplete="email" />
          <FormText name="password" label={t("auth.password")} secureTextEntry autoCapitalize="none" />
          <SubmitButton
            form={form}
            submitLabel={title}
            onSubmit={async (fields) => rememberSignIn(await callApi(isNew ? "signUp" : "signIn", fields))}
          />
          <Button
            look="quiet"
            label={t(isNew ? "auth.haveAccount" : "auth.needAccount")}
            onPress={() => setIsNew(!isNew)}
          />
        </Panel>
      </FormProvider>
    </Page>
  );
}
