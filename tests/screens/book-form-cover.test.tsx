import { screen } from "@testing-library/react-native";

import { createCoverJpeg } from "@/services/cover-image";
import { deletePhoto, pickPhoto } from "@/services/photo-picker";
import { recognizeTextLines } from "@/services/text-recognizer";
import { listLiveRecords } from "@tests/support/factories";
import { enterText, pressButton, pressControl } from "@tests/support/interactions";
import { renderApp } from "@tests/support/render-app";
import { createTestDevice } from "@tests/support/test-device";

jest.mock("@/services/cover-image", () => ({ createCoverJpeg: jest.fn() }));
jest.mock("@/services/photo-picker", () => ({ pickPhoto: jest.fn(), deletePhoto: jest.fn() }));
jest.mock("@/services/text-recognizer", () => ({ IS_TEXT_RECOGNITION_AVAILABLE: true, recognizeTextLines: jest.fn() }));

const PHOTO = { uri: "file:///cache/photo.jpg", width: 3000, height: 4000 };
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

let device;

const listBooks = () => listLiveRecords(device.database, "book");

beforeEach(async () => {
    device = await createTestDevice();
    jest.mocked(pickPhoto).mockResolvedValue({ status: "picked", photo: PHOTO });
    jest.mocked(deletePhoto).mockClear();
    jest.mocked(createCoverJpeg).mockResolvedValue(JPEG_BYTES);
    jest.mocked(recognizeTextLines).mockResolvedValue(["THE MILL", "ON THE FLOSS", "GEORGE ELIOT"]);
    await renderApp(device, "/add/manual");
});

describe("a cover", () => {
    test("is stored from Photos", async () => {
        await enterText("Title", "Piranesi");

        await pressButton("Choose from Photos");
        await pressButton("Save");

        const [{ coverLocalPath }] = await listBooks();
        expect(await device.services.coverStore.readCover(coverLocalPath)).toEqual(JPEG_BYTES);
    });

    test("disables Save until it is stored", async () => {
        jest.mocked(createCoverJpeg).mockReturnValue(new Promise(jest.fn()));

        await pressButton("Choose from Photos");

        expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
    });

    test("can be removed", async () => {
        await enterText("Title", "Piranesi");
        await pressButton("Choose from Photos");

        await pressButton("Remove cover");
        await pressButton("Save");

        expect(await listBooks()).toMatchObject([{ coverHash: null, coverLocalPath: null }]);
    });

    test("offers its recognized lines for the title and the authors", async () => {
        await pressButton("Photograph the cover");

        await pressButton("THE MILL");
        await pressButton("ON THE FLOSS");
        await pressControl("radio", "Into Authors");
        await pressButton("GEORGE ELIOT");

        expect(screen.getByLabelText("Title")).toHaveDisplayValue("The Mill on the Floss");
        expect(screen.getByLabelText("Authors")).toHaveDisplayValue("George Eliot");
    });

    test("leaves no temporary photo behind", async () => {
        await pressButton("Photograph the cover");

        expect(deletePhoto).toHaveBeenCalledWith(PHOTO.uri);
    });

    test("with no text says to try more light", async () => {
        jest.mocked(recognizeTextLines).mockResolvedValue([]);

        await pressButton("Photograph the cover");

        expect(screen.getByText("No text found, try more light.")).toBeOnTheScreen();
    });

    test("stays set when recognition fails", async () => {
        jest.mocked(recognizeTextLines).mockRejectedValue(new Error("Recognizer unavailable"));

        await pressButton("Photograph the cover");

        expect(await screen.findByText("The cover is set, but its text couldn't be read.")).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: "Remove cover" })).toBeOnTheScreen();
    });
});

test("offers Settings when the camera is denied", async () => {
    jest.mocked(pickPhoto).mockResolvedValue({ status: "denied" });

    await pressButton("Photograph the cover");

    expect(screen.getByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});
