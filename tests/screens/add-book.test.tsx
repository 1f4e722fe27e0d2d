import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, AppState, Linking } from "react-native";

import { SCAN_COOLDOWN_MS } from "@/hooks/add-book/use-barcode-handler";
import { createFakeBookSource, FAKE_BOOK } from "@dev/stand-ins/fake-book-source";
import { createRecord, listLiveRecords } from "@tests/support/factories";
import { enterText, pressButton, pressControl } from "@tests/support/interactions";
import { advanceTimers, renderApp } from "@tests/support/render-app";
import { createTestDevice } from "@tests/support/test-device";

const mockGetCameraPermission = jest.fn();

jest.mock("expo-camera", () => ({
    CameraView: "CameraView",
    useCameraPermissions: require("expo-modules-core").createPermissionHook({
        getMethod: () => mockGetCameraPermission(),
        requestMethod: () => mockGetCameraPermission(),
    }),
}));

const CATALOG_ISBN = "9781617755880";
const UNKNOWN_ISBN = "9780141439549";

let device;

const searchCatalog = (query) => enterText("Search the catalog", query);

beforeEach(async () => {
    device = await createTestDevice();
    mockGetCameraPermission.mockResolvedValue({ granted: true });
});

describe("search", () => {
    test.each(["unkindness", "rivers solomon", "978-1-61775-588-0"])("finds a bundled book by %s", async (query) => {
        await renderApp(device, "/add");

        await searchCatalog(query);

        expect(await screen.findByRole("button", { name: /^An Unkindness of Ghosts/ })).toBeOnTheScreen();
    });

    test("adds a result with the chosen status, and opens it", async () => {
        await renderApp(device, "/add");
        await searchCatalog("unkindness");
        await pressButton(/^An Unkindness of Ghosts/);

        await pressControl("radio", "Reading");
        await pressButton("Add");

        const [book] = await listLiveRecords(device.database, "book");
        expect(book).toMatchObject({ isbn13: CATALOG_ISBN, pageCount: 349, publisherType: "indie", status: "reading" });
        expect(screen).toHavePathname(`/book/${book.id}`);
    });

    test("opens a result in the form with the chosen status", async () => {
        await renderApp(device, "/add");
        await searchCatalog("unkindness");
        await pressButton(/^An Unkindness of Ghosts/);
        await pressControl("radio", "Finished");

        await pressButton("Edit details first");

        expect(screen.getByLabelText("Authors")).toHaveDisplayValue("Rivers Solomon");
        expect(screen.getByRole("radio", { name: "Finished" })).toBeChecked();
    });

    test("keeps the typed text for the form when nothing matches", async () => {
        await renderApp(device, "/add");
        await searchCatalog("100% Wolf & Co?");
        await screen.findByText("No match in the catalog");

        await pressButton("Add manually");

        expect(screen.getByLabelText("Title")).toHaveDisplayValue("100% Wolf & Co?");
    });

    test("lists a matching book that the library already has", async () => {
        const book = await createRecord(device.database, "book");
        await renderApp(device, "/add");
        await searchCatalog("middlemarch");

        await pressButton(/^Middlemarch, George Eliot/);

        expect(screen).toHavePathname(`/book/${book.id}`);
    });

    test("does not let a slow response replace a newer one", async () => {
        const searchBooks = (query) =>
            new Promise((resolve) =>
                setTimeout(() => resolve([{ ...FAKE_BOOK, title: query }]), query === "Slow" ? 5000 : 100),
            );
        device = await createTestDevice({ services: { bookSource: { ...createFakeBookSource(), searchBooks } } });
        await renderApp(device, "/add");

        await searchCatalog("Slow");
        expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
        await searchCatalog("Fast");
        await advanceTimers(6000);

        expect(screen.getByRole("button", { name: /^Fast/ })).toBeOnTheScreen();
        expect(screen.queryByRole("button", { name: /^Slow/ })).toBeNull();
    });
});

describe("search in account mode", () => {
    let fetchCatalog;

    beforeEach(async () => {
        fetchCatalog = jest.fn(async () => Response.json({ books: [FAKE_BOOK] }));
        const serverTransport = { baseUrl: "http://deckle.test", fetch: fetchCatalog, openSocket: jest.fn() };
        device = await createTestDevice({ settings: { storageMode: "account" }, services: { serverTransport } });
        await renderApp(device, "/add");
        fetchCatalog.mockClear();
    });

    test("sends one request once typing pauses", async () => {
        await searchCatalog("e");
        await searchCatalog("example");
        await advanceTimers(300);

        expect(await screen.findByRole("button", { name: /^Example, A. Writer/ })).toBeOnTheScreen();
        expect(fetchCatalog.mock.calls.map(([request]) => request.url)).toEqual([
            "http://deckle.test/catalog/search?q=example",
        ]);
    });

    test("says that it is offline, above the bundled matches", async () => {
        fetchCatalog.mockRejectedValue(new TypeError("Network request failed"));

        await searchCatalog("unkindness");

        expect(await screen.findByText("Offline — add manually")).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: /^An Unkindness of Ghosts/ })).toBeOnTheScreen();
    });

    test("shows the server's results after a retry", async () => {
        fetchCatalog.mockRejectedValueOnce(new TypeError("Network request failed"));
        await searchCatalog("example");

        await pressButton("Try again");

        expect(await screen.findByRole("button", { name: /^Example, A. Writer/ })).toBeOnTheScreen();
    });
});

describe("the scanner", () => {
    async function scanBarcodes(...barcodes) {
        const camera = await screen.findByLabelText("Viewfinder");
        barcodes.forEach((data) => fireEvent(camera, "barcodeScanned", { type: "ean13", data }));
        await advanceTimers();
    }

    test("acceptance 6: shows the ISBN field when the camera is denied", async () => {
        mockGetCameraPermission.mockResolvedValue({ granted: false });
        await renderApp(device, "/add");

        await pressButton("Scan barcode");

        expect(await screen.findByLabelText("Type ISBN")).toBeOnTheScreen();
    });

    test("starts the camera once it has been allowed in Settings", async () => {
        mockGetCameraPermission.mockResolvedValue({ granted: false });
        jest.spyOn(Linking, "openSettings").mockImplementation(async () => {
            mockGetCameraPermission.mockResolvedValue({ granted: true });
        });
        await renderApp(device, "/add/scan");

        await pressButton("Open Settings");
        act(() => jest.mocked(AppState.addEventListener).mock.lastCall[1]("active"));

        expect(await screen.findByLabelText("Viewfinder")).toBeOnTheScreen();
    });

    test("fills the form from the catalog", async () => {
        await renderApp(device, "/add/scan");

        await scanBarcodes(CATALOG_ISBN);

        expect(await screen.findByLabelText("Title")).toHaveDisplayValue("An Unkindness of Ghosts");
    });

    test("takes only the first barcode of a scan", async () => {
        await renderApp(device, "/add/scan");

        await scanBarcodes(CATALOG_ISBN, CATALOG_ISBN, UNKNOWN_ISBN);

        expect(screen).toHaveSearchParams({ isbn: CATALOG_ISBN, origin: "scan" });
    });

    test("opens a book that the library already has", async () => {
        const book = await createRecord(device.database, "book", { isbn13: UNKNOWN_ISBN });
        await renderApp(device, "/add/scan");

        await scanBarcodes(UNKNOWN_ISBN);

        expect(screen).toHavePathname(`/book/${book.id}`);
    });

    test("saves an unknown ISBN with the typed title", async () => {
        await renderApp(device, "/add/scan");
        await scanBarcodes(UNKNOWN_ISBN);

        await enterText("Title", "Middlemarch");
        await pressButton("Save");

        expect(await listLiveRecords(device.database, "book")).toMatchObject([
            { title: "Middlemarch", isbn13: UNKNOWN_ISBN },
        ]);
    });

    test("scans the next book after Save and add another", async () => {
        await renderApp(device, "/add/scan");
        await scanBarcodes(UNKNOWN_ISBN);
        await enterText("Title", "Middlemarch");

        await pressButton("Save and add another");
        device.clock.advanceTime(SCAN_COOLDOWN_MS);
        await scanBarcodes(CATALOG_ISBN);

        expect(await screen.findByLabelText("Title")).toHaveDisplayValue("An Unkindness of Ghosts");
    });

    test("ignores the previous book just after returning", async () => {
        await renderApp(device, "/add/scan");
        await scanBarcodes(CATALOG_ISBN);
        device.clock.advanceTime(60_000);

        await pressButton("Save and add another");
        await scanBarcodes(CATALOG_ISBN);

        expect(screen).toHavePathname("/add/scan");
    });

    test.each(["5012345678900", "9781617755881"])("says that %s is not an ISBN", async (barcode) => {
        await renderApp(device, "/add/scan");

        await scanBarcodes(barcode);

        expect(screen.getByText(/That barcode isn't an ISBN/)).toBeOnTheScreen();
    });

    test("announces a barcode that is not an ISBN to screen readers", async () => {
        await renderApp(device, "/add/scan");

        await scanBarcodes("5012345678900");

        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
            expect.stringContaining("isn't an ISBN"),
        );
    });

    test("turns the torch on", async () => {
        await renderApp(device, "/add/scan");

        await pressButton("Turn the light on");

        expect(screen.getByLabelText("Viewfinder")).toHaveProp("enableTorch", true);
    });

    test("offers typing when the camera fails to start", async () => {
        await renderApp(device, "/add/scan");

        fireEvent(await screen.findByLabelText("Viewfinder"), "mountError", { message: "Camera is in use" });

        expect(screen.getByRole("button", { name: "Find this book" })).toBeOnTheScreen();
    });

    test("accepts a typed ISBN-10 with hyphens", async () => {
        await renderApp(device, "/add/scan");
        await pressButton("Type ISBN");

        await enterText("Type ISBN", "0-8044-2957-X");
        await pressButton("Find this book");

        expect(await screen.findByText(/ISBN 9780804429573 is filled in/)).toBeOnTheScreen();
    });

    test("refuses a typed ISBN with a wrong check digit", async () => {
        await renderApp(device, "/add/scan");
        await pressButton("Type ISBN");

        await enterText("Type ISBN", "9781617755881");
        await pressButton("Find this book");

        expect(screen.getByText("That isn't a valid ISBN. Check the digits.")).toBeOnTheScreen();
    });

    test("keeps the ISBN when a slow lookup is skipped", async () => {
        const bookSource = { ...createFakeBookSource(), findBookByIsbn: () => new Promise(jest.fn()) };
        device = await createTestDevice({ services: { bookSource } });
        await renderApp(device, `/add/manual?isbn=${UNKNOWN_ISBN}`);

        await pressButton("Skip and type it");
        await pressButton("Series and edition");

        expect(screen.getByLabelText("ISBN")).toHaveDisplayValue(UNKNOWN_ISBN);
    });
});
