import { usePreventRemove } from "@react-navigation/native";
import type { ReactNode } from "react";
import { FormProvider, useFormState, type FieldValues } from "react-hook-form";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { ask, Button, Notice, Page, Sheet, type FrameProps } from "../ui";
import type { SchemaForm } from "./use-schema-form";

interface Submitting<Values extends FieldValues, Parsed> {
  form: SchemaForm<Values, Parsed>;
  submitLabel?: string;
  onSubmit(parsed: Parsed): Promise<unknown>;
}

/** The button of a form, with any failure that belongs to no field above it. */
export function SubmitButton<Values extends FieldValues, Parsed>({
  form,
  submitLabel,
  onSubmit,
}: Submitting<Values, Parsed>) {
  const t = useWords();
  const { errors } = useFormState({ control: form.control });
  const failure = errors.root?.message ?? (Object.keys(errors).length ? t("common.checkFields") : undefined);
  return (
    <>
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <Button label={submitLabel ?? t("common.save")} onPress={() => form.submit(onSubmit)} />
    </>
  );
}

/** Asks before the screen is left with typed text in this form. */
export function useLeaveGuard<Values extends FieldValues, Parsed>(form: SchemaForm<Values, Parsed>): void {
  const t = useWords();
  const go = useGo();
  const { isDirty } = useFormState({ control: form.control });
  usePreventRemove(isDirty, async ({ data }) => {
    const question = {
      title: t("common.discardTitle"),
      yes: t("common.discard"),
      no: t("common.keepEditing"),
      danger: true,
    };
    if (form.isSaving() || (await ask(question))) go.dispatch(data.action);
  });
}

/** A screen that is one form. */
export function FormPage<Values extends FieldValues, Parsed>({
  form,
  submitLabel,
  onSubmit,
  ...frame
}: Submitting<Values, Parsed> & Omit<FrameProps, "footer">) {
  useLeaveGuard(form);
  return (
    <FormProvider {...form}>
      <Page {...frame} footer={<SubmitButton form={form} submitLabel={submitLabel} onSubmit={onSubmit} />} />
    </FormProvider>
  );
}

/** A short form over the screen. */
export function FormSheet<Values extends FieldValues, Parsed>({
  form,
  submitLabel,
  onSubmit,
  ...sheet
}: Submitting<Values, Parsed> & { title: string; onClose(): void; children: ReactNode }) {
  return (
    <FormProvider {...form}>
      <Sheet {...sheet} footer={<SubmitButton form={form} submitLabel={submitLabel} onSubmit={onSubmit} />} />
    </FormProvider>
  );
}
