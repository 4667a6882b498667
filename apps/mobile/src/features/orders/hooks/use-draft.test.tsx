import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "@/components/ui";
import { ExplainedError } from "@/services/api";
import { saveEdit } from "@/services/offline";
import { DraftText } from "../components/draft-text";
import { useDraft } from "./use-draft";

jest.mock("@/services/offline", () => ({ saveEdit: jest.fn() }));
jest.useFakeTimers();

function Place({ location = "" }) {
  const draft = useDraft({ id: "order", vesselId: "vessel", revision: 0, location });
  return (
    <>
      <DraftText draft={draft} field="location" label="Place" />
      <Text>{draft.failure}</Text>
    </>
  );
}

const type = (text) => fireEvent.changeText(screen.getByLabelText("Place"), text);
const pause = () => act(() => jest.advanceTimersByTimeAsync(1000));
const saved = () => saveEdit.mock.calls.map(([{ input }]) => input.location);

beforeEach(() => saveEdit.mockReset().mockResolvedValue(undefined));

test("typing is saved once after a pause, keeps its last space, and is saved on leaving", async () => {
  render(<Place />);
  type("Ber");
  type("Berth ");
  await pause();
  expect(saved()).toEqual(["Berth "]);
  screen.rerender(<Place location="Berth" />);
  expect(screen.getByLabelText("Place").props.value).toBe("Berth ");
  type("Berth 12");
  screen.unmount();
  expect(saved()).toEqual(["Berth ", "Berth 12"]);
});

test("text that could not be saved stays on the screen with the reason, and is tried again", async () => {
  saveEdit.mockRejectedValueOnce(new ExplainedError("The device is full."));
  render(<Place />);
  type("Berth 12");
  await pause();
  expect(screen.getByText("The device is full.")).toBeTruthy();
  expect(screen.getByLabelText("Place").props.value).toBe("Berth 12");
  screen.unmount();
  expect(saved()).toEqual(["Berth 12", "Berth 12"]);
});
