import { screen } from "@testing-library/react-native";

import { createRecord, listLiveRecords } from "@tests/support/factories";
import { chooseAction, enterText, pickDate, pressButton, pressControl } from "@tests/support/interactions";
import { renderApp } from "@tests/support/render-app";
import { createTestDevice, TODAY } from "@tests/support/test-device";

const YESTERDAY = "2026-06-16";

let device;
let book;

beforeEach(async () => {
    device = await createTestDevice();
    book = await createRecord(device.database, "book", { title: "Passing" });
});

function createReviewCopy(fields) {
    return createRecord(device.database, "reviewCopy", { bookId: book.id, dueAt: YESTERDAY, ...fields });
}

test("acceptance 3: an overdue review copy shows on Home until it is posted", async () => {
    await renderApp(device);
    await pressButton(/^Passing/);
    await pressButton("Track a review deadline");
    await pressButton("NetGalley");
    await pickDate(() => pressButton(/^Review due/), YESTERDAY);
    await pressButton("Save");
    await pressButton("Back");

    await pressButton("Review overdue: Passing, NetGalley · due yesterday");
    await pressButton("Mark as posted");
    await pressButton("Save");
    await pressButton("Back");

    expect(await screen.findByText("Reading now")).toBeOnTheScreen();
    expect(screen.queryByText(/Review overdue/)).not.toBeOnTheScreen();
});

test("stores where and when a review was posted", async () => {
    await createReviewCopy({});
    await renderApp(device, `/book/${book.id}`);

    await pressButton("Mark as posted");
    await pressControl("checkbox", "Blog");
    await enterText("Somewhere else", "Newsletter");
    await pressButton("Save");

    expect(await listLiveRecords(device.database, "reviewCopy")).toMatchObject([
        { state: "posted", postedAt: TODAY, postedWhere: ["Blog", "Newsletter"] },
    ]);
});

test("offers a site that was typed for an earlier review", async () => {
    await createReviewCopy({ state: "posted", postedAt: TODAY, postedWhere: ["Newsletter"] });
    await createReviewCopy({});
    await renderApp(device, `/book/${book.id}`);

    await pressButton("Mark as posted");

    expect(await screen.findByRole("checkbox", { name: "Newsletter" })).not.toBeChecked();
});

test("offers a source that was typed for an earlier copy", async () => {
    await createReviewCopy({ source: "Tin House" });
    const otherBook = await createRecord(device.database, "book");
    await renderApp(device, `/book/${otherBook.id}`);

    await pressButton("Track a review deadline");
    await pressButton("Tin House");

    expect(screen.getByLabelText("Source")).toHaveDisplayValue("Tin House");
});

test("returns a posted copy to pending", async () => {
    await createReviewCopy({ state: "posted", postedAt: TODAY });
    await renderApp(device, `/book/${book.id}`);

    await pressButton("Review copy options");
    await chooseAction("Undo posted");

    expect(await screen.findByText("Review due yesterday")).toBeOnTheScreen();
});

test("declines a pending copy", async () => {
    await createReviewCopy({});
    await renderApp(device, `/book/${book.id}`);

    await pressButton("Review copy options");
    await chooseAction("Decline to review");

    expect(await screen.findByText("Review declined")).toBeOnTheScreen();
});

test("requires a due date and keeps the typed source", async () => {
    await renderApp(device, `/book/${book.id}`);

    await pressButton("Track a review deadline");
    await enterText("Source", "A friend");
    await pressButton("Save");

    expect(await screen.findByRole("alert")).toHaveTextContent("Choose a date.");
    expect(screen.getByLabelText("Source")).toHaveDisplayValue("A friend");
});

test("clears the received date", async () => {
    await createReviewCopy({ receivedAt: "2026-06-01" });
    await renderApp(device, `/book/${book.id}`);
    await pressButton("Review copy options");
    await chooseAction("Edit source and dates");

    await pressButton(/^Received,/);
    await chooseAction("Remove the date");
    await pressButton("Save");

    expect(await listLiveRecords(device.database, "reviewCopy")).toMatchObject([{ receivedAt: null }]);
});

test("adds a review copy of a book that is not in the library", async () => {
    await renderApp(device, "/review-copies");
    await pressButton("Add a review copy");

    await enterText("Search your books", "Quicksand");
    await pressButton(/^Add “Quicksand”/);
    await pressButton("NetGalley");
    await pickDate(() => pressButton(/^Review due/), TODAY);
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: /^Quicksand, .*Review due today/ })).toBeOnTheScreen();
});

test("names the chosen book in the form of a new review copy", async () => {
    await renderApp(device, "/review-copies");
    await pressButton("Add a review copy");

    await pressButton(/^Passing/);
    await screen.findByLabelText("Source");

    expect(screen.getByText("Passing")).toBeOnTheScreen();
});

test("does not offer to add a title that the library has", async () => {
    await renderApp(device, "/review-copies");
    await pressButton("Add a review copy");

    await enterText("Search your books", "passing");

    expect(screen.queryByRole("button", { name: /^Add “/ })).not.toBeOnTheScreen();
});

test("counts on Home only the pending copies that are due within three days", async () => {
    const upcomingCopies = [{ dueAt: TODAY }, { dueAt: "2026-06-20" }];
    const otherCopies = [{ dueAt: YESTERDAY }, { dueAt: "2026-06-21" }, { dueAt: TODAY, state: "posted" }];
    await Promise.all([...upcomingCopies, ...otherCopies].map(createReviewCopy));

    await renderApp(device);

    expect(await screen.findByRole("button", { name: "2 reviews due soon, Passing · due today" })).toBeOnTheScreen();
});

test("limits the banner to three rows and a link to the rest", async () => {
    await Promise.all([1, 2, 3, 4].map((day) => createReviewCopy({ dueAt: `2026-06-0${day}` })));
    await renderApp(device);

    expect(await screen.findAllByText("Review overdue: Passing")).toHaveLength(3);
    expect(screen.getByRole("button", { name: "See all 4 overdue" })).toBeOnTheScreen();
});

test("groups the Review copies screen by deadline", async () => {
    await Promise.all([{}, { dueAt: TODAY }, { dueAt: "2026-09-01" }, { state: "posted" }].map(createReviewCopy));
    await renderApp(device, "/review-copies");

    const headings = await screen.findAllByRole("heading", { name: / · 1$/ });

    expect(headings.map((heading) => heading.props.children)).toEqual([
        "Overdue · 1",
        "Due soon · 1",
        "Later · 1",
        "Posted · 1",
    ]);
});
