import { useController } from "react-hook-form";
import { Captioned, CheckRow, Chips, DateInput, Input, type Choice, type InputProps } from "../ui";

interface FieldProps {
  /** The path of its value in the enclosing form. */
  name: string;
  label: string;
  hint?: string;
}

export function FormText({ name, ...props }: FieldProps & InputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  return (
    <Input
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormDate({ name, ...props }: FieldProps) {
  const { field, fieldState } = useController({ name });
  return (
    <DateInput value={field.value ?? null} onChange={field.onChange} error={fieldState.error?.message} {...props} />
  );
}

export function FormCheck({ name, label, hint }: FieldProps) {
  const { field } = useController({ name });
  return <CheckRow label={label} detail={hint} checked={field.value === true} onChange={field.onChange} />;
}

/** One of the choices, or with `many` a list of them. */
export function FormChoice<Value>({
  name,
  label,
  hint,
  choices,
  many,
}: FieldProps & { choices: readonly Choice<Value>[]; many?: boolean }) {
  const { field, fieldState } = useController({ name });
  const chosen: Value[] = many ? (field.value ?? []) : [field.value];
  const toggled = (value: Value): Value[] =>
    chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
  return (
    <Captioned label={label} hint={hint} error={fieldState.error?.message}>
      <Chips
        label={label}
        choices={choices}
        many={many}
        isChosen={(value) => chosen.includes(value)}
        onChoose={(value) => field.onChange(many ? toggled(value) : value)}
      />
    </Captioned>
  );
}
