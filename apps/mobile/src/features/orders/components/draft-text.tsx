import { MAX_NAME_LENGTH } from "@ledger/shared";
import { useState } from "react";
import { Input, type InputProps } from "@/components/ui";
import type { Draft, TextField } from "../hooks/use-draft";

export function DraftText({ draft, field, ...props }: InputProps & { draft: Draft; field: TextField }) {
  const [typed, setTyped] = useState<string>();
  const saved = draft.order[field];
  return (
    <Input
      maxLength={MAX_NAME_LENGTH}
      // The server trims, which must not eat the space typed just before a pause.
      value={typed?.trim() === saved.trim() ? typed : saved}
      onChangeText={(text) => {
        setTyped(text);
        draft.type(field, text);
      }}
      {...props}
    />
  );
}
