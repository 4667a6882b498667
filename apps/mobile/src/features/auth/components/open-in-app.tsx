import { openURL } from "expo-linking";
import { Button } from "@/components/ui";
import { useWords } from "@/i18n";
import { phoneLink } from "@/lib/phone-link";

export function OpenInApp({ path }: { path: string }) {
  const t = useWords();
  const link = phoneLink?.(path);
  if (!link) return null;
  return (
    <Button look="quiet" icon="phone-portrait-outline" label={t("auth.openInApp")} onPress={() => openURL(link)} />
  );
}
