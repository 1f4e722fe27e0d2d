import { createNetworkTransport } from "@/services/server-transport";

import { createSyncApi } from "./sync-api";

// React Native's fetch is this polyfill over XMLHttpRequest, whereas Jest's presets leave Node's own in place.
const { fetch, Headers, Request, Response } = require("whatwg-fetch");
Object.assign(globalThis, { fetch, Headers, Request, Response });

const JPEG_BYTES = new Uint8Array([0xff, 0xd8]);
const COVER_KEY = { bookId: "book", coverHash: "abc" };
const api = createSyncApi(createNetworkTransport("https://deckle.invalid"), "token");

function mockXmlHttpRequest(status, response) {
    const request = {
        status,
        response,
        open: jest.fn(),
        setRequestHeader: jest.fn(),
        getAllResponseHeaders: () => "",
        send: jest.fn(() => request.onload()),
    };
    globalThis.XMLHttpRequest = jest.fn(() => request);
    return request;
}

test("a push keeps its body and bearer header", async () => {
    const request = mockXmlHttpRequest(200, "{}");

    await api.pushRecords([], "checkpoint");

    expect(request.setRequestHeader).toHaveBeenCalledWith("authorization", "Bearer token");
    expect(request.send).toHaveBeenCalledWith('{"records":[],"checkpoint":"checkpoint"}');
});

test("a cover is uploaded as multipart bytes", async () => {
    const request = mockXmlHttpRequest(200, "{}");

    await api.uploadCover(COVER_KEY, JPEG_BYTES, null);

    expect(request.setRequestHeader).toHaveBeenCalledWith("content-type", "multipart/form-data; boundary=abc");
    expect(Buffer.from(request.send.mock.lastCall[0]).toString("latin1").split("\r\n")).toEqual([
        "--abc",
        'Content-Disposition: form-data; name="file"; filename="cover.jpg"',
        "Content-Type: image/jpeg",
        "",
        "\xff\xd8",
        "--abc--",
        "",
    ]);
});

test("a cover is downloaded without a body stream", async () => {
    mockXmlHttpRequest(200, JPEG_BYTES.buffer);

    expect(await api.downloadCover(COVER_KEY)).toEqual(JPEG_BYTES);
});
