// Registered first, because the carousel imports gesture-handler before `renderApp` loads its mock.
import "react-native-gesture-handler/jestSetup";

import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { requestPermissionsAsync, saveToLibraryAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform, StyleSheet, View } from "react-native";
import { Carousel } from "react-native-reanimated-carousel";
import { captureRef } from "react-native-view-shot";

import { createDevBilling } from "@dev/stand-ins/dev-billing";
import { createFinishedBook, createRecord } from "@tests/support/factories";
import { enterText, pressButton, pressControl } from "@tests/support/interactions";
import { advanceTimers, renderApp, restartApp } from "@tests/support/render-app";
import { createTestDevice } from "@tests/support/test-device";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-media-library", () => ({ requestPermissionsAsync: jest.fn(), saveToLibraryAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));
jest.mock("@/services/outgoing-file-cache", () => ({ cacheOutgoingFile: (file) => `file:///cache/${file.fileName}` }));

const YEAR_URL = "/share?card=year&year=2026";
const WATERMARK_TEXT = "Supporter Pack preview";
const PIXEL_RATIO = Platform.OS === "ios" ? 3 : 2.625;

let device;
let finishedBook;
let capturedView;

/** Returns the pixel size, background and text of the view in `viewRef`. */
function describeView(viewRef) {
    const view = screen.UNSAFE_getAllByType(View).find(({ instance }) => instance === viewRef.current);
    const { width, height, backgroundColor } = StyleSheet.flatten(view.props.style);
    const textNodes = within(view).getAllByText(/./, { includeHiddenElements: true });
    return {
        pixelSize: [width, height].map((points) => Math.round(points * PIXEL_RATIO)),
        backgroundColor,
        texts: textNodes.map((node) => node.props.children),
        hasScalableText: textNodes.some((node) => node.props.allowFontScaling !== false),
    };
}

function saveCard() {
    return pressButton("Save and copy caption");
}

beforeEach(async () => {
    jest.clearAllMocks();
    jest.spyOn(PixelRatio, "get").mockReturnValue(PIXEL_RATIO);
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true });
    jest.mocked(captureRef).mockImplementation(async (viewRef) => {
        capturedView = describeView(viewRef);
        return "iVBORw0K";
    });
    capturedView = null;
    device = await createTestDevice({ services: { billing: createDevBilling() } });
    finishedBook = await createFinishedBook(device.database, { id: "book" }, { rating: 4.5 });
});

describe("Share", () => {
    test("acceptance 9: a Parchment Story is saved to Photos at 9:16, and its caption is copied", async () => {
        await renderApp(device, YEAR_URL);

        await pressControl("radio", "Story");
        await pressControl("radio", "Parchment");
        await saveCard();

        expect(capturedView).toMatchObject({ pixelSize: [1080, 1920], backgroundColor: "#FAF5EA" });
        expect(capturedView.texts).not.toContain(WATERMARK_TEXT);
        expect(saveToLibraryAsync).toHaveBeenCalledWith(expect.stringMatching(/deckle-year-story-\d+\.png$/));
        expect(setStringAsync).toHaveBeenCalledWith("My 2026 in books: 1 book, 400 pages by book length.");
        expect(await screen.findByText("Saved to Photos. Caption copied.")).toBeOnTheScreen();
    });

    test("acceptance 12: Plum is watermarked until the Supporter Pack is bought", async () => {
        await renderApp(device, YEAR_URL);
        await pressControl("radio", "Plum");
        const preview = screen.getByRole("img", { name: /Plum Post, watermarked/ });
        expect(preview).toHaveTextContent(WATERMARK_TEXT, { exact: false });

        await pressButton("Unlock Plum");
        await pressButton("Get the pack for $4.99");
        await pressButton("Back");

        expect(screen.getByRole("img", { name: /Plum Post\. / })).toBeOnTheScreen();
        expect(screen.queryByText(WATERMARK_TEXT, { includeHiddenElements: true })).toBeNull();
    });

    test("keeps the watermark in the saved image of a locked style", async () => {
        await renderApp(device, YEAR_URL);

        await pressControl("radio", "Plum");
        await saveCard();

        expect(capturedView.backgroundColor).toBe("#43223E");
        expect(capturedView.texts).toContain(WATERMARK_TEXT);
    });

    test("opens Support from the lock of the previewed style", async () => {
        await renderApp(device, YEAR_URL);

        await pressControl("radio", "Midnight");
        await pressControl("radio", "Midnight");

        expect(screen).toHavePathname("/support");
    });

    test("selects the style that the carousel stops at", async () => {
        await renderApp(device, YEAR_URL);
        await screen.findByLabelText("Caption");

        act(() => screen.UNSAFE_getByType(Carousel).props.onSnapToItem(2));

        expect(screen.getByRole("radio", { name: "Evergreen" })).toBeChecked();
    });

    test("passes the image size to view-shot in the platform's unit", async () => {
        await renderApp(device, YEAR_URL);

        await saveCard();

        const expectedSize = Platform.OS === "ios" ? { width: 360, height: 450 } : { width: 1080, height: 1350 };
        expect(jest.mocked(captureRef).mock.lastCall[1]).toEqual({ ...expectedSize, format: "png", result: "base64" });
    });

    test("draws a card without the app's theme or the system text scale", async () => {
        await device.settingsStore.updateSettings({ theme: "dark", palette: "plum" });
        await renderApp(device, YEAR_URL);

        await saveCard();

        expect(capturedView).toMatchObject({ backgroundColor: "#FAF5EA", hasScalableText: false });
    });

    test("requests add-only access, and not before the first save", async () => {
        await renderApp(device, YEAR_URL);
        expect(requestPermissionsAsync).not.toHaveBeenCalled();

        await saveCard();

        expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
    });

    test("offers the share sheet when the Photos permission is denied", async () => {
        jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });
        await renderApp(device, YEAR_URL);

        await saveCard();
        await pressButton("Share instead");

        expect(saveToLibraryAsync).not.toHaveBeenCalled();
        expect(shareAsync).toHaveBeenCalledTimes(1);
    });

    test("opens the share sheet without requesting a permission", async () => {
        await renderApp(device, YEAR_URL);

        await pressButton("Share to another app");

        expect(jest.mocked(shareAsync).mock.lastCall[1]).toMatchObject({ mimeType: "image/png" });
        expect(requestPermissionsAsync).not.toHaveBeenCalled();
    });

    test("copies the edited caption", async () => {
        await renderApp(device, YEAR_URL);

        await enterText("Caption", "What a year");
        await saveCard();

        expect(setStringAsync).toHaveBeenCalledWith("What a year");
    });

    test("leaves the clipboard alone when the caption is blank", async () => {
        await renderApp(device, YEAR_URL);

        await enterText("Caption", " ");
        await pressButton("Save image");

        expect(await screen.findByText("Saved to Photos")).toBeOnTheScreen();
        expect(setStringAsync).not.toHaveBeenCalled();
    });

    test("saves once on a double tap", async () => {
        await renderApp(device, YEAR_URL);
        const button = await screen.findByRole("button", { name: "Save and copy caption" });

        fireEvent.press(button);
        fireEvent.press(button);
        await advanceTimers();

        expect(saveToLibraryAsync).toHaveBeenCalledTimes(1);
    });

    test("reports a failed save", async () => {
        await renderApp(device, YEAR_URL);
        jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());
        jest.mocked(saveToLibraryAsync).mockRejectedValueOnce(new Error("No space left on device"));

        await saveCard();

        expect(await screen.findByText("Couldn't save the card. Try again.")).toBeOnTheScreen();
    });

    test("opens with the format that was last saved", async () => {
        await renderApp(device, YEAR_URL);
        await pressControl("radio", "Story");
        await saveCard();

        await restartApp(device, "/share?card=book&bookId=book");

        expect(await screen.findByRole("radio", { name: "Story" })).toBeChecked();
    });

    test.each([
        ["reader", "Gothic"],
        ["calendar&month=2026-06", "June 2026"],
        ["book&bookId=book", "Finished in March 2026"],
        ["quote&quoteId=quote", "A line worth keeping."],
        ["shelf&shelfId=finished", "1 book, 400 pages"],
    ])("draws the signed card of ?card=%s", async (query, expectedText) => {
        await createRecord(device.database, "readerCard", { id: "reader-card", handle: "@dot", genres: ["Gothic"] });
        await createRecord(device.database, "session", finishedBook.ids);
        await createRecord(device.database, "quote", { id: "quote" });
        await renderApp(device, `/share?card=${query}`);

        await saveCard();

        expect(capturedView.texts).toEqual(expect.arrayContaining([expectedText, "@dot", "Deckle"]));
    });

    test("draws a quote without the quotation marks typed around it", async () => {
        await createRecord(device.database, "quote", { id: "quote", text: '"Only connect."' });
        await renderApp(device, "/share?card=quote&quoteId=quote");

        await saveCard();

        expect(capturedView.texts).toContain("Only connect.");
    });

    test.each([
        ["/share", "No card to show"],
        ["/share?card=calendar&month=2026-13", "No card to show"],
        ["/share?card=quote&quoteId=missing", "This quote isn't here"],
    ])("explains why %s has no card", async (url, expectedTitle) => {
        await renderApp(device, url);

        expect(await screen.findByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
    });
});
