import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { extractTextFromImage } from "expo-text-extractor";

import { CAMERA_PHOTO, fileUris, manipulatorContext, UPRIGHT_PHOTO } from "@tests/support/photo-mocks";

import { deletePhoto, pickPhoto } from "./photo-picker";
import { recognizeTextLines } from "./text-recognizer";

jest.mock("expo-file-system", () => require("@tests/support/photo-mocks").fileSystemMock);
jest.mock("expo-image-manipulator", () => require("@tests/support/photo-mocks").imageManipulatorMock);
jest.mock("expo-image-picker");

beforeEach(() => {
    jest.clearAllMocks();
    fileUris.clear();
    fileUris.add(CAMERA_PHOTO.uri);
});

describe("recognizeTextLines", () => {
    test("splits blocks into trimmed lines", async () => {
        jest.mocked(extractTextFromImage).mockResolvedValueOnce(["One \nTwo", " ", "Three"]);

        expect(await recognizeTextLines(CAMERA_PHOTO)).toEqual(["One", "Two", "Three"]);
    });

    test("recognizes the upright copy", async () => {
        await recognizeTextLines(CAMERA_PHOTO);

        expect(extractTextFromImage).toHaveBeenCalledWith(UPRIGHT_PHOTO.uri);
    });

    test.each([
        [3024, [[{ width: 2400 }]]],
        [1200, []],
    ])("limits a width of %i pixels without enlarging it", async (width, expectedCalls) => {
        await recognizeTextLines({ ...CAMERA_PHOTO, width });

        expect(manipulatorContext.resize.mock.calls).toEqual(expectedCalls);
    });

    test("deletes only its own copy when recognition fails", async () => {
        jest.mocked(extractTextFromImage).mockRejectedValueOnce(new Error("decode failed"));

        await expect(recognizeTextLines(CAMERA_PHOTO)).rejects.toThrow("decode failed");
        expect([...fileUris]).toEqual([CAMERA_PHOTO.uri]);
    });
});

describe("pickPhoto", () => {
    test("does not open the camera without permission", async () => {
        jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

        expect(await pickPhoto("camera")).toEqual({ status: "denied" });
        expect(launchCameraAsync).not.toHaveBeenCalled();
    });

    test("returns the photo that the camera took", async () => {
        jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
        jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets: [CAMERA_PHOTO] });

        expect(await pickPhoto("camera")).toEqual({ status: "picked", photo: CAMERA_PHOTO });
    });
});

describe("deletePhoto", () => {
    test("leaves a file outside the cache directory", () => {
        fileUris.add("file:///storage/DCIM/page.jpg");

        deletePhoto("file:///storage/DCIM/page.jpg");

        expect(fileUris).toContain("file:///storage/DCIM/page.jpg");
    });

    test("ignores a missing file", () => {
        expect(() => deletePhoto("file:///cache/missing.jpg")).not.toThrow();
    });
});
