/** Twins share maker and model, so an item's own name comes first. */
export function equipmentLabel({ name, maker, model }: { name: string; maker: string; model: string }): string {
  return name ? `${name} · ${maker} ${model}` : `${maker} ${model}`;
}

/** Search ignores case, accents and punctuation, so that `sn 123` finds `SN-123`. */
export const foldForSearch = (text: string): string =>
  text
    .normalize("NFD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\s.,:/#_-]/g, "");
