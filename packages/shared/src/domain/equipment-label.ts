/** Twins share maker and model, so an item's own name comes first. */
export function equipmentLabel({ name, maker, model }: { name: string; maker: string; model: string }): string {
  return name ? `${name} · ${maker} ${model}` : `${maker} ${model}`;
}
