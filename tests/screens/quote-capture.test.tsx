import { act, fireEvent, screen } from "@testing-library/react-native";
import { CameraView, useCameraPermissions } from "expo-camera";
import { launchImageLibraryAsync } from "expo-image-picker";
import { extractTextFromImage } from "expo-text-extractor";
import { Platform } from "react-native";

import { createReadingBook, createRecord, listLiveRecords } from "@tests/support/factories";
import { enterText, pressButton, pressControl } from "@tests/support/interactions";
import { CAMERA_PHOTO, fileUris, savePhotoFile } from "@tests/support/photo-mocks";
import { advanceTimers, renderApp, restartApp } from "@tests/support/render-app";
import { createTestDevice } from "@tests/support/test-device";

jest.mock("expo-camera", () => ({ ...jest.requireActual("expo-camera"), useCameraPermissions: jest.fn() }));
jest.mock("expo-file-system", () => require("@tests/support/photo-mocks").fileSystemMock);
jest.mock("expo-image-manipulator", () => require("@tests/support/photo-mocks").imageManipulatorMock);
jest.mock("expo-image-picker");

const takePicture = jest.spyOn(CameraView.prototype, "takePictureAsync");
let device;
let book;

function setCameraPermission(granted) {
    jest.mocked(useCameraPermissions).mockReturnValue([{ granted }, jest.fn(), jest.fn()]);
}

beforeEach(async () => {
    device = await createTestDevice();
    ({ book } = await createReadingBook(device.database));
    fileUris.clear();
    setCameraPermission(true);
    takePicture.mockImplementation(() => savePhotoFile(CAMERA_PHOTO));
    jest.mocked(extractTextFromImage).mockResolvedValue(["CHAPTER 23", "I am no bird;\nand no net en-\nsnares me."]);
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [CAMERA_PHOTO] });
});

async function takePhoto() {
    act(() => screen.UNSAFE_getByType(CameraView).props.onCameraReady());
    await pressButton("Take photo");
}

async function keepAllLines() {
    await pressButton("Select all");
    await pressButton("Use these lines");
}

test("saves the chosen lines as running text, in the current read", async () => {
    await renderApp(device, "/journal");

    await pressButton("Capture a quote");
    await takePhoto();
    await pressControl("checkbox", "I am no bird;");
    await pressControl("checkbox", "snares me.");
    await pressButton("Use these lines");
    await enterText("Page", "293");
    await pressButton("Save");

    expect(await screen.findByText("“I am no bird; and no net ensnares me.”")).toBeOnTheScreen();
    expect(await listLiveRecords(device.database, "quote")).toMatchObject([
        { bookId: book.id, page: 293, origin: "camera" },
    ]);
});

test("preselects the book that capture was opened from", async () => {
    const otherBook = await createRecord(device.database, "book", { title: "Jane Eyre" });
    await renderApp(device, `/capture?bookId=${otherBook.id}`);

    await pressButton("Type it");

    expect(await screen.findByText("Jane Eyre")).toBeOnTheScreen();
});

test("asks iOS for a full-resolution photo, which is Android's default", async () => {
    await renderApp(device, "/capture");

    expect(screen.UNSAFE_getByType(CameraView).props.pictureSize).toBe(Platform.OS === "ios" ? "Photo" : undefined);
});

test("deletes the photo and its copy after recognition", async () => {
    await renderApp(device, "/capture");

    await takePhoto();

    expect(screen.getAllByRole("checkbox")).toHaveLength(4);
    expect([...fileUris]).toEqual([]);
});

test("recognizes an existing photo", async () => {
    await renderApp(device, "/capture");

    await pressButton("Photos");

    expect(await screen.findByRole("checkbox", { name: "CHAPTER 23" })).toBeOnTheScreen();
});

test("stays on the camera when the photo picker is cancelled", async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    await renderApp(device, "/capture");

    await pressButton("Photos");

    expect(screen.getByRole("button", { name: "Take photo" })).toBeOnTheScreen();
});

test("disables the shutter until the camera is ready", async () => {
    await renderApp(device, "/capture");

    expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();
});

test("turns on the torch", async () => {
    await renderApp(device, "/capture");

    await pressButton("Turn the light on");

    expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(true);
});

test("joins a passage that continues on the next page", async () => {
    jest.mocked(extractTextFromImage).mockResolvedValueOnce(["half ago-"]).mockResolvedValueOnce(["ny, half hope"]);
    await renderApp(device, "/capture");

    await takePhoto();
    await pressButton("Select all");
    await pressButton("Add next page");
    await takePhoto();
    await keepAllLines();

    expect(await screen.findByLabelText("Quote")).toHaveDisplayValue("half agony, half hope");
});

test("confirms the kept lines while the next page is photographed", async () => {
    await renderApp(device, "/capture");

    await takePhoto();
    await pressButton("Select all");
    await pressButton("Add next page");

    expect(screen.getByText("Lines kept. Now the next page")).toBeOnTheScreen();
});

test("stays in the editor when a photo arrives after Type it", async () => {
    let resolvePicture;
    takePicture.mockReturnValueOnce(new Promise((resolve) => (resolvePicture = resolve)));
    await renderApp(device, "/capture");
    await takePhoto();
    await pressButton("Type it");
    await enterText("Quote", "Typed");

    resolvePicture(CAMERA_PHOTO);
    await advanceTimers();

    expect(screen.getByLabelText("Quote")).toHaveDisplayValue("Typed");
});

test("keeps all of an overlong passage and refuses to save it", async () => {
    jest.mocked(extractTextFromImage).mockResolvedValue(["a".repeat(2005)]);
    await renderApp(device, "/capture");

    await takePhoto();
    await keepAllLines();
    await pressButton("Save");

    expect(screen.getByText("2,005 / 2,000 · 5 over")).toBeOnTheScreen();
    expect(screen.getByText("Keep this to 2,000 characters or fewer.")).toBeOnTheScreen();
    expect(await listLiveRecords(device.database, "quote")).toEqual([]);
});

test("keeps captured text as a draft across a restart", async () => {
    await renderApp(device, "/capture");
    await takePhoto();
    await keepAllLines();
    await screen.findByLabelText("Quote");
    await advanceTimers(1000);

    await restartApp(device, "/journal");

    expect(await screen.findByRole("button", { name: /ensnares me\., Unfinished quote$/ })).toBeOnTheScreen();
});

describe("a photo without text", () => {
    beforeEach(async () => {
        jest.mocked(extractTextFromImage).mockResolvedValueOnce([]);
        await renderApp(device, "/capture");
        await takePhoto();
    });

    test("asks for more light", () => {
        expect(screen.getByText("No text found, try more light.")).toBeOnTheScreen();
    });

    test("can be retaken", async () => {
        await pressButton("Retake");
        await takePhoto();

        expect(screen.getAllByRole("checkbox")).toHaveLength(4);
    });

    test("leads to typing a manual quote", async () => {
        await pressButton("Type it");
        await enterText("Quote", "Typed");
        await pressButton("Save");

        expect(await listLiveRecords(device.database, "quote")).toMatchObject([{ text: "Typed", origin: "manual" }]);
    });
});

describe("a recognition failure", () => {
    beforeEach(async () => {
        await renderApp(device, "/capture");
        jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());
        jest.mocked(extractTextFromImage).mockRejectedValueOnce(new Error("decode failed"));
        await takePhoto();
    });

    test("leads to typing", async () => {
        expect(screen.getByText("Couldn't read that photo")).toBeOnTheScreen();
        await pressButton("Type it");

        expect(await screen.findByLabelText("Quote")).toHaveDisplayValue("");
    });

    test("still deletes the photo", () => {
        expect([...fileUris]).toEqual([]);
    });
});

describe("a denied permission", () => {
    beforeEach(async () => {
        setCameraPermission(false);
        await renderApp(device, "/capture");
    });

    test("leads to typing", async () => {
        expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
        await pressButton("Type it");

        expect(await screen.findByLabelText("Quote")).toHaveDisplayValue("");
    });

    test("still allows an existing photo", async () => {
        await pressButton("Choose a photo");

        expect(await screen.findAllByRole("checkbox")).toHaveLength(4);
    });
});

test("says so when the camera cannot start", async () => {
    await renderApp(device, "/capture");

    fireEvent(screen.UNSAFE_getByType(CameraView), "mountError", { message: "Camera is in use" });

    expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
});
