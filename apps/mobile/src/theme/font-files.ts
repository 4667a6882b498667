import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import { Manrope_800ExtraBold } from "@expo-google-fonts/manrope/800ExtraBold";
import { fonts } from "./tokens";

export const fontFiles = {
  [fonts.regular]: Manrope_500Medium,
  [fonts.bold]: Manrope_700Bold,
  [fonts.heavy]: Manrope_800ExtraBold,
};
