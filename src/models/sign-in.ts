import { z } from "zod";

export const CODE_DIGIT_COUNT = 8;

export const emailFormSchema = z.object({
    email: z
        .string()
        .trim()
        .toLowerCase()
        .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: "Enter an email address, like you@example.com." })),
});

/** Returns the digits of a typed or pasted code, up to CODE_DIGIT_COUNT of them. */
export function extractCodeDigits(text: string): string {
    return text.replace(/\D/g, "").slice(0, CODE_DIGIT_COUNT);
}
