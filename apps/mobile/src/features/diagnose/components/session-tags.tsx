import type { DiagnosticSession, SessionStatus } from "@ledger/shared";
import { Tag } from "@/components/ui";
import { useWords } from "@/i18n";
import type { Tone } from "@/theme";

const TONES: Record<SessionStatus, Tone> = { open: "warning", dispatched: "info", resolved: "good", closed: "neutral" };

export function SessionTags({ session: { status, faultCode } }: { session: DiagnosticSession }) {
  const t = useWords();
  return (
    <>
      <Tag tone={TONES[status]} label={t(`diagnose.status.${status}`)} />
      {faultCode ? <Tag label={t("diagnose.code", { code: faultCode })} /> : null}
    </>
  );
}
