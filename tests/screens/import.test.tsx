import { screen } from "@testing-library/react-native";

import { pickFile } from "@/services/file-picker";
import { createRecord, listLiveRecords } from "@tests/support/factories";
import { createClippingsFile, createFile, createGoodreadsFile, loadFixture } from "@tests/support/import-files";
import { chooseAction, pressButton, pressControl } from "@tests/support/interactions";
import { renderApp } from "@tests/support/render-app";
import { createTestDevice, failStatements } from "@tests/support/test-device";

jest.mock("@/services/file-picker", () => ({ pickFile: jest.fn() }));

let device;

beforeEach(async () => {
    device = await createTestDevice();
});

async function previewFile(file) {
    pickFile.mockResolvedValue(file);
    await renderApp(device, "/import");
    await pressButton("Choose a file");
}

test("acceptance 7: a Goodreads file of 20 rows with 2 existing books gives 18 new and 2 merged", async () => {
    await createRecord(device.database, "book", { title: "Novel 3" });
    await createRecord(device.database, "book", { title: "Another title", isbn13: "9780141439549" });
    const rows = Array.from({ length: 19 }, (_, index) => ({ Title: `Novel ${index}` }));
    await previewFile(createGoodreadsFile(...rows, { ISBN13: '="9780141439549"' }));

    await pressButton("Import 20 books");

    expect(await screen.findByText("Import complete")).toBeOnTheScreen();
    expect(screen.getByLabelText("18 new")).toBeOnTheScreen();
    expect(screen.getByLabelText("2 merged")).toBeOnTheScreen();
    expect(await listLiveRecords(device.database, "book")).toHaveLength(20);
});

test("lists a book once when several rows merge into it", async () => {
    await previewFile(createGoodreadsFile({}, {}, {}));

    expect(await screen.findAllByText("Listed more than once in this file")).toHaveLength(1);
    expect(screen.getByText("2 merged")).toBeOnTheScreen();
});

test("shows how to get the selected source's file", async () => {
    await renderApp(device, "/import");

    await pressControl("radio", /^Kindle/);

    expect(screen.getByText(/copy My Clippings\.txt/)).toBeOnTheScreen();
});

test("dates a Goodreads private note by the day its book was added", async () => {
    await previewFile(createGoodreadsFile({ "Date Added": "2019/03/02", "Private Notes": "Lent to Celia." }));

    await pressButton("Import 1 book");
    await screen.findByText("Import complete");

    expect(await listLiveRecords(device.database, "note")).toMatchObject([{ date: "2019-03-02" }]);
});

test("saves nothing before the reader confirms", async () => {
    await previewFile(loadFixture("storygraph-2026.csv"));

    expect(await screen.findByText("24 books found")).toBeOnTheScreen();
    expect(await listLiveRecords(device.database, "book")).toEqual([]);
});

test("imports an unknown status shelf with the status that the reader chooses", async () => {
    await previewFile(createGoodreadsFile({ "Exclusive Shelf": "someday" }));

    await pressButton("someday (1), Want to read");
    await chooseAction("Paused");
    await pressButton("Import 1 book");

    expect(await listLiveRecords(device.database, "book")).toMatchObject([{ status: "paused" }]);
});

test("imports new Kindle books with the status that the reader chooses", async () => {
    await previewFile(createClippingsFile({}));

    await pressButton("New books (1), Paused");
    await chooseAction("Finished");
    await pressButton("Import 1 highlight");

    expect(await listLiveRecords(device.database, "read")).toMatchObject([{ outcome: "finished", finishedAt: null }]);
});

test("opens the Journal on Quotes after a Kindle import", async () => {
    await previewFile(createClippingsFile({}));
    await pressButton("Import 1 highlight");

    await pressButton("See my highlights");

    expect(await screen.findByRole("radio", { name: "Quotes" })).toBeChecked();
});

test.each([
    [/Feb/, "2023-02-03"],
    [/Mar/, "2023-03-02"],
])("reads an ambiguous date in the order of the answer %s", async (answer, finishedAt) => {
    await previewFile(createGoodreadsFile({ "Date Read": "3/2/23" }));

    await pressControl("radio", answer);
    await pressButton("Import 1 book");

    expect(await listLiveRecords(device.database, "read")).toMatchObject([{ finishedAt }]);
});

test("lists the skipped rows of the result by reason", async () => {
    await previewFile(loadFixture("goodreads-resaved.csv"));
    await pressButton("Import 9 books");

    await pressButton("Missing or extra cells, Row 10");

    expect(screen.getByText("Roadside Picnic")).toBeOnTheScreen();
});

test("says that a file imported before holds nothing new", async () => {
    await previewFile(createGoodreadsFile({}));
    await pressButton("Import 1 book");

    await pressButton("Import another file");
    await pressButton("Choose a file");

    expect(await screen.findByText("Nothing new to import")).toBeOnTheScreen();
});

test("names the cause when a file is refused", async () => {
    await previewFile(createFile(""));

    expect(await screen.findByText(/^This file is empty/)).toBeOnTheScreen();
});

test("returns to the preview with nothing changed when the write fails", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());
    await previewFile(createGoodreadsFile({}));
    failStatements(device, /insert into "reads"/);

    await pressButton("Import 1 book");

    expect(await screen.findByText("Couldn’t import. Nothing was changed.")).toBeOnTheScreen();
    expect(screen.getByText("1 book found")).toBeOnTheScreen();
    expect(await listLiveRecords(device.database, "book")).toEqual([]);
});

test("saves nothing when the reader cancels a running import", async () => {
    await previewFile(createGoodreadsFile({}));
    let releaseDatabase;
    const released = new Promise((resolve) => (releaseDatabase = resolve));
    const { executeSql } = device.driver;
    device.driver.executeSql = (...args) => released.then(() => executeSql(...args));
    await pressButton("Import 1 book");

    await pressButton("Cancel");
    releaseDatabase();

    expect(await screen.findByText("Import cancelled. Nothing was changed.")).toBeOnTheScreen();
    expect(await listLiveRecords(device.database, "book")).toEqual([]);
});
