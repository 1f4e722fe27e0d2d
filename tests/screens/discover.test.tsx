import { screen } from "@testing-library/react-native";

import { createFakeBookSource, FAKE_BOOK } from "@dev/stand-ins/fake-book-source";
import { createRecord, listLiveRecords } from "@tests/support/factories";
import { pressButton, pressControl } from "@tests/support/interactions";
import { renderApp } from "@tests/support/render-app";
import { createTestDevice } from "@tests/support/test-device";

const POETRY_BOOK = {
    ...FAKE_BOOK,
    isbn13: "9780804429573",
    title: "Odes",
    genres: ["Poetry"],
    publisher: "Verse Press",
};

let device;

beforeEach(async () => {
    device = await createTestDevice({ services: { bookSource: createFakeBookSource([FAKE_BOOK, POETRY_BOOK]) } });
});

test("filters by genre", async () => {
    await renderApp(device, "/discover");

    await pressControl("radio", "Poetry");

    expect(screen.getByRole("button", { name: /A. Writer$/ })).toHaveAccessibleName("Odes, A. Writer");
});

test("filters by press", async () => {
    await renderApp(device, "/discover");

    await pressButton("Press: all");
    await pressButton("Verse Press, 1 book");

    expect(screen.getByRole("button", { name: /A. Writer$/ })).toHaveAccessibleName("Odes, A. Writer");
});

test("offers every book when the filter matches none", async () => {
    await renderApp(device, "/discover?genre=Horror");

    await pressButton("Show all books");

    expect(screen.getAllByRole("button", { name: /A. Writer$/ })).toHaveLength(2);
});

test("marks a book after adding it from its preview", async () => {
    await renderApp(device, "/discover");

    await pressButton("Example, A. Writer");
    await pressButton("Add");

    expect(await screen.findByRole("button", { name: "Example, In your library" })).toBeOnTheScreen();
});

test("opens the library's copy of a marked book", async () => {
    const book = await createRecord(device.database, "book", { title: "Example", authors: ["A. Writer"] });
    await renderApp(device, "/discover");

    await pressButton("Example, In your library");
    await pressButton("Open this book");

    expect(screen).toHavePathname(`/book/${book.id}`);
});

test("says that it is offline when the source fails", async () => {
    jest.spyOn(device.services.bookSource, "discoverBooks").mockRejectedValue(new Error("Source is unreachable"));

    await renderApp(device, "/discover");

    expect(await screen.findByText("Offline — add manually")).toBeOnTheScreen();
});

test("adds a first book from the strip on the empty Home", async () => {
    await renderApp(device);

    await pressButton("Odes, A. Writer");
    await pressButton("Add");

    expect(await listLiveRecords(device.database, "book")).toMatchObject([{ title: "Odes", status: "want" }]);
});
