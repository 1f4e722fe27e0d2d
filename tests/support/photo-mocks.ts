export const CAMERA_PHOTO = { uri: "file:///cache/Camera/page.jpg", width: 3024, height: 4032 };
export const UPRIGHT_PHOTO = { uri: "file:///cache/ImageManipulator/page.jpg", width: 2400, height: 3200 };

/** The files that exist in `fileSystemMock`. */
export const fileUris = new Set();

/** Adds `photo` to `fileUris`, as a native module does when it returns one. */
export async function savePhotoFile(photo) {
    fileUris.add(photo.uri);
    return photo;
}

class File {
    constructor(uri) {
        this.uri = uri;
    }

    get exists() {
        return fileUris.has(this.uri);
    }

    delete() {
        if (!fileUris.delete(this.uri)) {
            throw new Error(`File does not exist: uri=${this.uri}`);
        }
    }
}

export const fileSystemMock = { File, Paths: { cache: { uri: "file:///cache/" } } };

export const manipulatorContext = {
    resize: jest.fn(),
    renderAsync: async () => ({ saveAsync: () => savePhotoFile(UPRIGHT_PHOTO), release: jest.fn() }),
    release: jest.fn(),
};

export const imageManipulatorMock = { ImageManipulator: { manipulate: () => manipulatorContext } };
