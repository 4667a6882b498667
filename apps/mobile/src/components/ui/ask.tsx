import { create } from "zustand";
import { useWords } from "@/i18n";
import { Button } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface Question {
  title: string;
  body?: string;
  yes: string;
  no?: string;
  danger?: boolean;
}

const useQuestion = create<{ open?: Question & { answer(yes: boolean): void } }>(() => ({}));

/** A yes-or-no question. `Alert.alert` would be silent on the web. */
export function ask(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useQuestion.setState({ open: undefined });
      resolve(yes);
    }
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export function QuestionHost() {
  const t = useWords();
  const { open } = useQuestion();
  if (!open) return null;
  return (
    <Sheet title={open.title} onClose={() => open.answer(false)}>
      {open.body ? <Text>{open.body}</Text> : null}
      <Button label={open.yes} look={open.danger ? "danger" : "primary"} onPress={() => open.answer(true)} />
      <Button label={open.no ?? t("common.cancel")} look="quiet" onPress={() => open.answer(false)} />
    </Sheet>
  );
}
