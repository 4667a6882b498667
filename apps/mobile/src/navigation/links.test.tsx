import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { QuestionHost } from "@/components/ui";
import { readServerAddress } from "@/lib/server-address";
import { useAccount } from "@/store/account-store";
import { linksFor } from "./links";

jest.mock("expo-linking", () => ({
  createURL: () => "marineledger:///",
  parse: (url) => ({ queryParams: Object.fromEntries(new URLSearchParams(url.split("?")[1])) }),
  getInitialURL: async () => null,
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock("./all-screens", () => ({
  allScreens: [
    { name: "SignIn", path: "sign-in", audience: "signedOut" },
    { name: "Join", path: "join", audience: "anyone" },
    { name: "EditVessel", path: "vessels/:vesselId/edit" },
  ],
}));

const HOME = "https://ledger.example.test";
const topScreen = (links, path) => links.getStateFromPath(path, links.config).routes.at(-1);

beforeEach(() => useAccount.setState({ origin: HOME, destination: null }));

test.each([
  [" Ledger.Example.test/ ", { origin: HOME }],
  ["https://ledger.example.test:443/app/join?token=x", { origin: HOME }],
  ["127.0.0.1:4000", { origin: "http://127.0.0.1:4000" }],
  ["http://ledger.example.test", { fault: "unencrypted" }],
  ["http://localhost.example.test", { fault: "unencrypted" }],
  ["https://ledger.example.test@other.example.test", { fault: "malformed" }],
  ["", { fault: "malformed" }],
])("a release build reads the address %j", (typed, read) => {
  expect(readServerAddress(typed, false)).toEqual(read);
});

test("a link opened while signed out is reached after signing in, once", async () => {
  expect(topScreen(linksFor(false), "app/vessels/7/edit").name).toBe("SignIn");
  const links = linksFor(true);
  expect(await links.getInitialURL()).toBeTruthy();
  expect(topScreen(links, "")).toMatchObject({ name: "EditVessel", params: { vesselId: "7" } });
  expect(await linksFor(true).getInitialURL()).toBeFalsy();
});

test("a link from another server is followed only after a yes", async () => {
  render(<QuestionHost />);
  const follow = jest.fn();
  linksFor(false).subscribe(follow);
  const open = (server) =>
    act(async () =>
      Linking.addEventListener.mock.lastCall[1]({
        url: `marineledger://app/join?token=t&server=${encodeURIComponent(server)}`,
      }),
    );
  const answer = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));

  await open(HOME);
  await open("https://other.example.test");
  await answer("Cancel");
  expect(useAccount.getState().origin).toBe(HOME);

  await open("https://other.example.test");
  await answer("Use this server");
  expect(follow).toHaveBeenCalledTimes(1);
  expect(useAccount.getState().origin).toBe("https://other.example.test");
  expect(topScreen(linksFor(false), "")).toMatchObject({ name: "Join", params: { token: "t" } });
});
