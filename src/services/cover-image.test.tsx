import { ImageManipulator } from "expo-image-manipulator";

import { createCoverJpeg } from "./cover-image";
import { deletePhoto } from "./photo-picker";

jest.mock("expo-image-manipulator", () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("./photo-picker", () => ({ deletePhoto: jest.fn() }));

const PHOTO_URI = "file:///cache/photo.heic";

function mockImage(width, height) {
    const saveAsync = jest.fn(async () => ({ uri: "file:///cache/output.jpg", base64: "/9j/" }));
    const context = {
        resize: jest.fn(),
        release: jest.fn(),
        renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
    return { resize: context.resize, saveAsync };
}

test.each([
    [3000, 4000, { width: 600, height: 800 }],
    [1000, 3000, { width: 300, height: 900 }],
    [9000, 1, { width: 600, height: 1 }],
])("fits %i×%i within 600×900", async (width, height, expectedSize) => {
    const { resize } = mockImage(width, height);

    await createCoverJpeg(PHOTO_URI);

    expect(resize).toHaveBeenCalledWith(expectedSize);
});

test("does not enlarge a small image", async () => {
    const { resize } = mockImage(200, 300);

    await createCoverJpeg(PHOTO_URI);

    expect(resize).not.toHaveBeenCalled();
});

test("returns the bytes of a JPEG", async () => {
    const { saveAsync } = mockImage(200, 300);

    expect(await createCoverJpeg(PHOTO_URI)).toEqual(Uint8Array.of(0xff, 0xd8, 0xff));
    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg", base64: true }));
});

test("deletes its temporary file", async () => {
    mockImage(200, 300);
    jest.mocked(deletePhoto).mockClear();

    await createCoverJpeg(PHOTO_URI);

    expect(jest.mocked(deletePhoto).mock.calls).toEqual([["file:///cache/output.jpg"]]);
});

test("passes encoded bytes as a data URI", async () => {
    mockImage(200, 300);

    await createCoverJpeg(Uint8Array.of(1, 2, 3));

    expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith("data:image/jpeg;base64,AQID");
});
