import { documentFields, type VaultDocument } from "@ledger/shared";
import { Controller } from "react-hook-form";
import { FormPage, FormText, useSchemaForm } from "@/components/form";
import { Captioned } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo, useParams } from "@/lib/screens";
import { callApi } from "@/services/api";
import { useRow, writeOnline } from "@/services/offline";
import { KindChips, LinkPicker } from "../components/file-fields";
import { GonePage } from "./gone-page";

function DocumentForm({ document: { id, vesselId, title, kind, equipmentIds } }: { document: VaultDocument }) {
  const t = useWords();
  const go = useGo();
  const form = useSchemaForm(documentFields, { title, kind, equipmentIds });
  return (
    <FormPage
      form={form}
      title={t("documents.edit")}
      onSubmit={async (fields) => {
        await writeOnline(vesselId, () => callApi("updateDocument", { id, ...form.changed(fields) }));
        go.goBack();
      }}
    >
      <FormText name="title" label={t("documents.fields.title")} />
      <Captioned label={t("documents.fields.kind")}>
        <Controller name="kind" render={({ field }) => <KindChips value={field.value} onChange={field.onChange} />} />
      </Captioned>
      <Controller
        name="equipmentIds"
        render={({ field }) => <LinkPicker value={field.value} onChange={field.onChange} />}
      />
    </FormPage>
  );
}

export function DocumentFormScreen() {
  const document = useRow("documents", useParams<"DocumentForm">().documentId);
  return document ? <DocumentForm document={document} /> : <GonePage />;
}
