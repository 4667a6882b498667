import { vesselFields } from "@ledger/shared";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { FormProvider } from "react-hook-form";
import { usePreferences } from "@/store/preferences-store";
import { FormNumber, SubmitButton, useSchemaForm } from "./index";

function LengthForm({ onSubmit }) {
  const form = useSchemaForm(vesselFields, { name: "Sea Fox", lengthM: null });
  return (
    <FormProvider {...form}>
      <FormNumber name="lengthM" label="Length" />
      <SubmitButton form={form} submitLabel="Save" onSubmit={onSubmit} />
    </FormProvider>
  );
}

async function submitLength(language, typed) {
  await act(async () => void usePreferences.setState({ language }));
  const onSubmit = jest.fn(async () => {});
  render(<LengthForm onSubmit={onSubmit} />);
  await userEvent.type(screen.getByLabelText("Length"), typed);
  await userEvent.press(screen.getByRole("button", { name: "Save" }));
  return onSubmit;
}

test("a decimal comma is read as one, and the field says so", async () => {
  expect(await submitLength("en", "12,5")).toHaveBeenCalledWith(expect.objectContaining({ lengthM: 12.5 }));
  expect(screen.getByText("Read as 12.5")).toBeOnTheScreen();
});

test("what is no number stays as typed, with the reason in the app's language", async () => {
  expect(await submitLength("de", "zwölf")).not.toHaveBeenCalled();
  expect(screen.getByText("Geben Sie eine Zahl ein.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Length")).toHaveDisplayValue("zwölf");
});
