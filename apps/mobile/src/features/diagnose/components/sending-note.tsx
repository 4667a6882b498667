import { Notice, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useOnline } from "@/store/connection-store";
import { useAllowance } from "../hooks/use-allowance";

const SHOWN_FROM = 10;

/** Why a message can't be sent, or how few are left. */
export function SendingNote() {
  const t = useWords();
  const formats = useFormats();
  const allowance = useAllowance();
  if (!useOnline()) return <Notice tone="warning" icon="cloud-offline-outline" message={t("diagnose.offline")} />;
  if (!allowance || allowance.remaining > SHOWN_FROM) return null;
  const { remaining, limit, resetsAt } = allowance;
  if (!remaining)
    return <Notice tone="warning" message={t("diagnose.spent", { limit, time: formats.moment(resetsAt) })} />;
  return (
    <Text variant="caption" ink="warning" centred>
      {t("diagnose.left", { count: remaining })}
    </Text>
  );
}
