import { detectEmergencies, type Emergency } from "@ledger/shared";
import { useEffect, useState } from "react";

/** Long enough for "fire" to become "fire pump". */
const PAUSE_MS = 500;

export interface TypedEmergencies {
  shown: Emergency[];
  dismiss(): void;
  /** For the message being sent: whether the user has waved away every emergency in it. Starts afresh. */
  takeDismissal(): boolean;
}

/** Watches words as they are typed, so that an emergency's text needs neither a connection nor a message left. */
export function useTypedEmergencies(text: string): TypedEmergencies {
  const [found, setFound] = useState<Emergency[]>([]);
  const [dismissed, setDismissed] = useState<Emergency[]>([]);
  useEffect(() => {
    const pause = setTimeout(() => setFound(detectEmergencies(text)), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);
  return {
    shown: text ? found.filter((emergency) => !dismissed.includes(emergency)) : [],
    dismiss: () => setDismissed([...dismissed, ...found]),
    takeDismissal() {
      const reported = detectEmergencies(text);
      setDismissed([]);
      return reported.length > 0 && reported.every((emergency) => dismissed.includes(emergency));
    },
  };
}
