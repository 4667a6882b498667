import { printAsync, printToFileAsync } from "expo-print";
import { printHtml, sharePrinted } from "./print";
import { shareFile } from "./share";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("./share", () => ({ shareFile: jest.fn() }));

test("closing the print dialog is no failure, but anything else is", async () => {
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" }).mockRejectedValueOnce(new Error("no printer"));
  await expect(printHtml("<p>Sheet</p>")).resolves.toBeUndefined();
  await expect(printHtml("<p>Sheet</p>")).rejects.toThrow("no printer");
});

test("a page becomes a PDF of the chosen paper and reaches the share sheet under its name", async () => {
  printToFileAsync.mockResolvedValue({ uri: "file:///cache/Print/1.pdf" });
  await sharePrinted("<p>Sheet</p>", { name: "Draft.pdf", paper: "A4" });
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: "<p>Sheet</p>", width: 595, height: 842 }),
  );
  expect(shareFile).toHaveBeenCalledWith({
    uri: "file:///cache/Print/1.pdf",
    name: "Draft.pdf",
    mimeType: "application/pdf",
  });
});
