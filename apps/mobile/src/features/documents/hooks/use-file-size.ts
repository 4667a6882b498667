import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";

const TENTH_OF_A_MEGABYTE = (1024 * 1024) / 10;

export function useFileSize(): (bytes: number) => string {
  const t = useWords();
  const formats = useFormats();
  return (bytes) => t("documents.megabytes", { size: formats.number(Math.ceil(bytes / TENTH_OF_A_MEGABYTE) / 10) });
}
