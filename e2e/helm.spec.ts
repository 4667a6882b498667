import { expect, press, shown, signIn, test } from "./support/fixtures";

test.use({ locale: "it-IT" });

/** Runs in the page: each visible text whose contrast with what lies behind it is under 7:1. */
function faintTexts() {
  const channels = (color) => color.match(/[\d.]+/g).map(Number);
  const linear = (value) => (value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4);
  const luminance = ([r, g, b]) => 0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b) + 0.05;
  const behind = (element) => {
    if (!element) return [255, 255, 255];
    const color = channels(getComputedStyle(element).backgroundColor);
    return color[3] === 0 ? behind(element.parentElement) : color;
  };
  return [...document.querySelectorAll("#root *")]
    .filter((element) => element.checkVisibility() && [...element.childNodes].some((node) => node.nodeValue?.trim()))
    .filter((element) => {
      const ratio = luminance(channels(getComputedStyle(element).color)) / luminance(behind(element));
      return Math.max(ratio, 1 / ratio) < 7;
    })
    .map((element) => element.textContent);
}

test("acceptance 12: an Italian device gets Italian, and helm mode reaches the screens", async ({ page, owner }) => {
  const item = await owner.addEquipment(owner.vessel);
  await signIn(page, owner, "settings");
  await expect(page.getByRole("heading", { name: "Impostazioni" })).toBeVisible();
  await expect.poll(() => page.evaluate(faintTexts)).not.toEqual([]);
  await press(page, /Modalità plancia/, "checkbox");
  await expect.poll(async () => (await owner.ok("getMe")).helmTheme).toBe(true);

  const aboard = [`equipment/${item.id}`, "equipment-form", "history", "diagnose", "upload", "qr"];
  const paths = [
    "",
    "equipment",
    "documents",
    "diagnose",
    "orders",
    ...aboard.map((path) => `vessels/${owner.vessel.id}/${path}`),
  ];
  for (const path of paths) {
    await page.goto(`/app/${path}`);
    await expect(shown(page, "Sea Fox").last()).toBeVisible();
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    expect(await page.evaluate(faintTexts), path).toEqual([]);
    await expect(page.getByRole("button", { name: /^$/ }), path).toHaveCount(0);
  }
});
