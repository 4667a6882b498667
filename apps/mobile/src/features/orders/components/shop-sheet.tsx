import { LANGUAGE_NAMES, LANGUAGES, shopFields, type Shop } from "@ledger/shared";
import { useState } from "react";
import { FormChoice, FormSheet, FormText, useSchemaForm } from "@/components/form";
import { useLanguage, useWords } from "@/i18n";
import { newId } from "@/lib/ids";
import { callApi } from "@/services/api";
import { useVessel } from "@/services/api/vessels";
import { writeOnline } from "@/services/offline";
import { refreshShops } from "../hooks/shops";

interface Props {
  /** Left out, a shop is added. */
  shop?: Shop;
  onSaved?(shop: Shop): void;
  onClose(): void;
}

export function ShopSheet({ shop, onSaved, onClose }: Props) {
  const t = useWords();
  const language = useLanguage();
  const { id: vesselId, workspaceId } = useVessel();
  const [id] = useState(() => shop?.id ?? newId());
  const form = useSchemaForm(shopFields, {
    name: shop?.name ?? "",
    email: shop?.email ?? "",
    phone: shop?.phone ?? "",
    language: shop?.language ?? language,
  });
  return (
    <FormSheet
      title={t(shop ? "dispatch.shop" : "orders.shops.add")}
      form={form}
      onClose={onClose}
      onSubmit={async (fields) => {
        const saved = await writeOnline(vesselId, () =>
          shop ? callApi("updateShop", { id, ...fields }) : callApi("createShop", { id, workspaceId, ...fields }),
        );
        await refreshShops(workspaceId);
        onClose();
        onSaved?.(saved);
      }}
    >
      <FormText name="name" label={t("dispatch.name")} autoCapitalize="words" autoFocus={!shop} />
      <FormText name="email" label={t("dispatch.email")} inputMode="email" autoCapitalize="none" autoCorrect={false} />
      <FormText name="phone" label={t("dispatch.phone")} inputMode="tel" />
      <FormChoice
        name="language"
        label={t("orders.shops.language")}
        choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      />
    </FormSheet>
  );
}

export const shopDetail = ({ email, phone, language }: Shop): string =>
  [email, phone, language && LANGUAGE_NAMES[language]].filter(Boolean).join(" · ");
