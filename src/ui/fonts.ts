import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { SourceSans3_400Regular } from "@expo-google-fonts/source-sans-3/400Regular";
import { SourceSans3_600SemiBold } from "@expo-google-fonts/source-sans-3/600SemiBold";

export const FONTS = {
  Montserrat_600SemiBold,
  Montserrat_700Bold,
  SourceSans3_400Regular,
  SourceSans3_600SemiBold,
};

export const DIAGRAM_FONT: keyof typeof FONTS = "Montserrat_600SemiBold";
