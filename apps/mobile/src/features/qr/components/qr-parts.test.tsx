import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";
import { readTechnicianLink } from "@/services/api/qr-access";
import { VesselContext } from "@/services/api/vessels";
import { Placard } from "./placard";
import { Scanner } from "./scanner";

jest.mock("expo-camera", () => ({ CameraView: "CameraView", useCameraPermissions: jest.fn() }));

const token = "a".repeat(32);
const url = `https://ledger.example/t/${token}`;

function cameraAllowed(granted) {
  const request = async () => ({ granted });
  useCameraPermissions.mockReturnValue([null, request]);
}

test("the placard names its vessel, scope and expiry", () => {
  render(
    <VesselContext value={{ name: "Sea Fox" }}>
      <Placard code={{ url, scope: "specs", expiresAt: null }} />
    </VesselContext>,
  );
  expect(screen.getByLabelText(/Sea Fox.*Specs only, No expiry/)).toBeTruthy();
});

test("the scanner passes on what the camera reads", async () => {
  cameraAllowed(true);
  const onScanned = jest.fn();
  render(<Scanner onScanned={onScanned} />);
  await waitFor(() => screen.UNSAFE_getByType("CameraView"));
  fireEvent(screen.UNSAFE_getByType("CameraView"), "barcodeScanned", { data: url });
  expect(onScanned).toHaveBeenCalledWith(url);
});

test("a refused camera says what to do instead", async () => {
  cameraAllowed(false);
  render(<Scanner onScanned={jest.fn()} />);
  expect(await screen.findByText(/paste the link/)).toBeTruthy();
});

test("only a technician link is followed", () => {
  expect(readTechnicianLink(` ${url}\n`)).toEqual({ origin: "https://ledger.example", token });
  for (const text of [
    `file:///t/${token}`,
    `https://ledger.example@other.example/t/${token}`,
    "WIFI:S:marina;;",
    url.slice(0, -1),
  ]) {
    expect(readTechnicianLink(text)).toBeUndefined();
  }
});
