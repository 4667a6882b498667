import { toNestErrors } from "@hookform/resolvers";
import { describeIssue } from "@ledger/shared";
import { useRef } from "react";
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { say } from "@/i18n";
import { explain, refusalOf } from "@/services/api";

export interface SchemaForm<Values extends FieldValues, Parsed> extends UseFormReturn<Values, unknown, Parsed> {
  /** Validates, then saves. A refusal shows beside its field, or else above the button; what was typed stays. */
  submit(save: (parsed: Parsed) => Promise<unknown>): Promise<void>;
  /** Of the given values, those that the user changed: an edit must not overwrite the others. */
  changed<Fields extends object>(fields: Fields): Partial<Fields>;
  isSaving(): boolean;
}

/** A form whose rules are the API's own schema. */
export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): SchemaForm<Values, Parsed> {
  const resolver: Resolver<Values, unknown, Parsed> = (values, _context, options) => {
    const parsed = schema.safeParse(values, { reportInput: true });
    if (parsed.success) return { values: parsed.data, errors: {} };
    const errors = parsed.error.issues.map((issue) => [
      issue.path.join("."),
      { type: issue.code, message: describeIssue(issue, say) },
    ]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors.reverse()), options) };
  };
  const form = useForm<Values, unknown, Parsed>({ defaultValues, resolver });
  const saving = useRef(false);
  const { dirtyFields } = form.formState;

  function showFailure(error: unknown): void {
    const fields = Object.entries(refusalOf(error)?.details?.fields ?? {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    for (const [name, message] of fields) form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    if (!fields.length) form.setError("root", { message: explain(error) });
  }

  return {
    ...form,
    submit: (save) =>
      form.handleSubmit(async (parsed) => {
        if (saving.current) return;
        saving.current = true;
        await save(parsed).catch(showFailure);
        saving.current = false;
      })(),
    changed: (fields) =>
      Object.fromEntries(Object.entries(fields).filter(([name]) => name in dirtyFields)) as Partial<typeof fields>,
    isSaving: () => saving.current,
  };
}
