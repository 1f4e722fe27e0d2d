import { Platform, type TextInputProps } from "react-native";

/** The props of an ISBN input. An ISBN-10 can end in X, so the keyboard needs letters as well as digits. */
export const ISBN_INPUT_PROPS = {
    placeholder: "10 or 13 digits",
    keyboardType: Platform.select({ ios: "numbers-and-punctuation", android: "visible-password" } as const),
    autoCapitalize: "characters",
    autoCorrect: false,
} satisfies TextInputProps;

/** The props of an input for a comma-separated list of people. */
export const NAMES_INPUT_PROPS = {
    placeholder: "Separate names with commas",
    autoCapitalize: "words",
    autoCorrect: false,
} satisfies TextInputProps;
