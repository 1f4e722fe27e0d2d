function computeIsbn13CheckDigit(firstTwelveDigits: string): number {
    const sum = [...firstTwelveDigits].reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1), 0);
    return (10 - (sum % 10)) % 10;
}

function isValidIsbn10(text: string): boolean {
    if (!/^\d{9}[\dX]$/.test(text)) {
        return false;
    }
    const values = [...text].map((character) => (character === "X" ? 10 : Number(character)));
    return values.reduce((total, value, index) => total + value * (10 - index), 0) % 11 === 0;
}

/** Returns true when `text` is 13 digits with a 978 or 979 prefix and a correct check digit. */
export function isValidIsbn13(text: string): boolean {
    return /^97[89]\d{10}$/.test(text) && computeIsbn13CheckDigit(text.slice(0, 12)) === Number(text[12]);
}

/** Converts an ISBN-10 or ISBN-13, with any hyphens or spaces, to 13 digits. Returns null when `text` is neither. */
export function parseIsbn(text: string): string | null {
    const compactText = text.replace(/[\s\u2010-\u2015-]/g, "").toUpperCase();
    if (isValidIsbn10(compactText)) {
        const firstTwelveDigits = `978${compactText.slice(0, 9)}`;
        return `${firstTwelveDigits}${computeIsbn13CheckDigit(firstTwelveDigits)}`;
    }
    return isValidIsbn13(compactText) ? compactText : null;
}
