import { ROLES } from "@ledger/shared";
import { useController, useWatch } from "react-hook-form";
import { FormChoice, FormDate } from "@/components/form";
import { CheckRow, Column, Panel, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useVesselsOf } from "../hooks/use-seats";
import type { Terms } from "../seat-form";

export function TermsFields({ workspaceId }: { workspaceId: string }) {
  const t = useWords();
  const vessels = useVesselsOf(workspaceId);
  const { field: role } = useController<Terms, "role">({ name: "role" });
  const scope = useWatch<Terms, "scope">({ name: "scope" });
  const scopes = [
    { value: "chosen", label: t("seats.chosenVessels") },
    { value: "all", label: t("seats.allVessels") },
  ];
  return (
    <>
      <Panel title={t("seats.role")} icon="key-outline">
        <Column gap="xs" role="radiogroup" aria-label={t("seats.role")}>
          {ROLES.map((value) => (
            <CheckRow
              key={value}
              radio
              label={t(`fleet.roles.${value}`)}
              detail={t(`seats.may.${value}`)}
              checked={role.value === value}
              onChange={() => role.onChange(value)}
            />
          ))}
        </Column>
      </Panel>
      <Panel title={t("seats.access")} icon="boat-outline">
        {role.value === "admin" ? (
          <Text ink="muted">{t("seats.adminsHaveAll")}</Text>
        ) : (
          <>
            <FormChoice
              name="scope"
              label={t("seats.scope")}
              choices={scopes}
              hint={scope === "all" ? t("seats.allHint") : undefined}
            />
            {scope === "chosen" && (
              <FormChoice
                many
                name="vesselIds"
                label={t("seats.vessels")}
                choices={vessels.map(({ id, name }) => ({ value: id, label: name }))}
              />
            )}
          </>
        )}
        <FormDate name="lastDay" label={t("seats.lastDay")} hint={t("seats.lastDayHint")} />
      </Panel>
    </>
  );
}
