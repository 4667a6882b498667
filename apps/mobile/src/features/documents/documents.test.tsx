import { MAX_UPLOAD_BYTES } from "@ledger/shared";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { usePhotoUploads } from "@/features/photos";
import { OfflineError, urlOf } from "@/services/api";
import { queryClient } from "@/services/api/query-client";
import { uploadFile } from "@/services/api/upload";
import { VesselContext } from "@/services/api/vessels";
import { fetchFile, forgetFiles } from "@/services/offline/downloads";
import { useAccount } from "@/store/account-store";
import { excerptOf } from "./hooks/excerpt";
import { PdfView } from "./index";

const mockDisk = new Set();
const mockUpload = jest.fn();
const mockInject = jest.fn();

// Built from the library's source: a failed download leaves its partial file, and an upload resolves on any status.
jest.mock("expo-file-system", () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
      this.parentDirectory = { create() {} };
    }
    get exists() {
      return [...mockDisk].some((uri) => uri.startsWith(this.uri));
    }
    delete() {
      for (const uri of mockDisk) if (uri.startsWith(this.uri)) mockDisk.delete(uri);
    }
    async move({ uri }) {
      this.delete();
      mockDisk.add(uri);
    }
    upload = mockUpload;
    static downloadFileAsync = jest.fn();
  }
  const Paths = { cache: "file:///cache", document: new Entry("file:///documents") };
  return { File: Entry, Directory: Entry, Paths, UploadType: { MULTIPART: 1 } };
});
jest.mock("expo-asset", () => ({ useAssets: () => [[{ localUri: "file:///viewer.html" }]] }));
jest.mock("react-native-webview", () => ({
  WebView({ ref, ...props }) {
    const { createElement, useImperativeHandle } = jest.requireActual("react");
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInject }));
    return createElement("WebView", props);
  },
}));
jest.mock("@/lib/pick-files", () => ({ pickPictures: async () => [{ name: "a.jpg", uri: "file:///a.jpg", size: 9 }] }));

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>
    <VesselContext value={{ id: "fox" }}>{children}</VesselContext>
  </QueryClientProvider>
);
const url = () => urlOf("getDocumentFile", { id: "manual" });
const downloadEnds = (failure) =>
  File.downloadFileAsync.mockImplementation(async (_url, { uri }) => {
    mockDisk.add(uri);
    if (failure) throw new Error(failure);
  });

beforeEach(() => {
  mockDisk.clear();
  mockUpload.mockReset();
  queryClient.clear();
  useAccount.setState({ origin: "https://ledger.test", user: { id: "ann" }, token: "secret" });
});

test("a file is kept whole or not at all, for its account only, until it is forgotten", async () => {
  downloadEnds("response has status: 404");
  await expect(fetchFile("fox", url())).rejects.toThrow(/deleted/);
  downloadEnds("connection lost");
  await expect(fetchFile("fox", url())).rejects.toBeInstanceOf(OfflineError);
  expect(mockDisk.size).toBe(0);

  downloadEnds();
  const uri = await fetchFile("fox", url());
  downloadEnds("connection lost");
  expect(await fetchFile("fox", url())).toBe(uri);
  useAccount.setState({ user: { id: "bob" } });
  await expect(fetchFile("fox", url())).rejects.toBeInstanceOf(OfflineError);
  useAccount.setState({ user: { id: "ann" } });
  await forgetFiles("fox");
  expect(mockDisk.size).toBe(0);
});

test("an upload's refusal is thrown, and an oversized file is never sent", async () => {
  const send = (size) =>
    uploadFile("createPhoto", { id: "key", vesselId: "fox" }, { name: "a", uri: "file:///a", size });
  await expect(send(MAX_UPLOAD_BYTES + 1)).rejects.toThrow(/50 MB/);
  expect(mockUpload).not.toHaveBeenCalled();
  mockUpload.mockResolvedValue({ status: 415, body: '{"error":{"code":"wrong_type","message":"Not a photo"}}' });
  await expect(send(9)).rejects.toThrow("Not a photo");
});

test("a photo is sent again by itself, under the same key", async () => {
  mockUpload
    .mockRejectedValueOnce(new Error("connection lost"))
    .mockResolvedValue({ status: 201, body: '{"data":{}}' });
  const onUploaded = jest.fn();
  const { result } = renderHook(() => usePhotoUploads(onUploaded), { wrapper });
  await act(() => result.current.add("library"));
  const [{ key }] = result.current.pending;
  await waitFor(() => expect(result.current.pending).toEqual([]), { timeout: 30_000 });
  expect(onUploaded.mock.calls).toEqual([[key]]);
  expect(mockUpload.mock.calls.map(([, { headers }]) => headers["Idempotency-Key"])).toEqual([key, key]);
});

test("the viewer opens the kept file at its page, and follows no outside link", async () => {
  downloadEnds();
  render(<PdfView url={url()} label="Manual" page={7} />, { wrapper });
  const webView = await screen.findByLabelText("Manual", {}, { timeout: 30_000 });
  const tell = (event) => fireEvent(webView, "message", { nativeEvent: { data: JSON.stringify(event) } });
  tell({ type: "ready" });
  expect(mockInject).toHaveBeenCalledWith(expect.stringContaining(`"uri":"${[...mockDisk][0]}","page":7`));
  tell({ type: "page", page: 7, pages: 90 });
  expect(screen.getByLabelText("Page 7 of 90")).toBeTruthy();
  expect(webView.props.onShouldStartLoadWithRequest({ url: "https://example.test" })).toBe(false);
});

test("an excerpt reaches a mark that lies deep in the text", () => {
  const pieces = excerptOf({ text: `${"word ".repeat(100)}impeller\nnext`, marks: [{ start: 500, end: 508 }] });
  expect(pieces.map(({ text, marked }) => (marked ? `[${text}]` : text)).join("")).toMatch(
    /^…(word ){1,20}\[impeller\] · next$/,
  );
});
