import { fireEvent, screen } from "@testing-library/react-native";

import { createFinishedBook, listLiveRecords } from "@tests/support/factories";
import { pressButton, tapStars } from "@tests/support/interactions";
import { renderApp } from "@tests/support/render-app";
import { createTestDevice, failStatements } from "@tests/support/test-device";

let device;

beforeEach(async () => {
    device = await createTestDevice();
});

test("sets a quarter star by dragging", async () => {
    const { book } = await createFinishedBook(device.database);
    await renderApp(device, `/book/${book.id}`);
    await pressButton("Book rating: Not rated");

    const slider = await screen.findByRole("adjustable", { name: "Rating" });
    fireEvent(slider, "responderGrant", { nativeEvent: { pageX: 20, locationX: 20 } });
    fireEvent(slider, "responderMove", { nativeEvent: { pageX: 148 } });
    fireEvent(slider, "responderRelease", { nativeEvent: { pageX: 148 } });
    await pressButton("Save");

    expect(await screen.findByRole("button", { name: "Book rating: 3.75 of 5 stars" })).toBeOnTheScreen();
});

describe("saving a rating", () => {
    async function chooseRating(rating) {
        const { book } = await createFinishedBook(device.database, {}, { rating: 2 });
        await renderApp(device, `/book/${book.id}`);
        await pressButton("Book rating: 2 of 5 stars");
        await tapStars("Rating", rating);
    }

    async function failSave() {
        jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());
        const failure = failStatements(device, /insert into "reads"/);
        await pressButton("Save");
        await screen.findByText("Couldn't save. Nothing was changed.");
        failure.mockRestore();
    }

    test("shows it before the write completes", async () => {
        await chooseRating(4);
        jest.spyOn(device.driver, "executeSql").mockReturnValue(new Promise(() => {}));

        await pressButton("Save");

        expect(screen.getByRole("button", { name: "Book rating: 4 of 5 stars" })).toBeOnTheScreen();
    });

    test("shows the stored rating again after a failed write", async () => {
        await chooseRating(4);
        await failSave();

        await pressButton("Close");

        expect(screen.getByRole("button", { name: "Book rating: 2 of 5 stars" })).toBeOnTheScreen();
    });

    test("keeps the chosen rating for a retry after a failed write", async () => {
        await chooseRating(4);
        await failSave();

        await pressButton("Save");

        expect(await listLiveRecords(device.database, "read")).toMatchObject([{ rating: 4 }]);
    });

    test("does not reopen its sheet over another screen after a failed write", async () => {
        jest.spyOn(console, "warn").mockImplementationOnce(jest.fn());
        await chooseRating(4);
        let rejectStatement;
        const statementResult = new Promise((_resolve, reject) => (rejectStatement = reject));
        jest.spyOn(device.driver, "executeSql").mockReturnValueOnce(statementResult);
        await pressButton("Save");
        await pressButton("Back");

        rejectStatement(new Error("database or disk is full"));
        await screen.findByText("Couldn't save. Nothing was changed.");

        expect(screen.queryByRole("adjustable", { name: "Rating" })).not.toBeOnTheScreen();
    });
});

test("keeps the rating after a vertical swipe over the stars", async () => {
    const { book, read } = await createFinishedBook(device.database, {}, { rating: 4 });
    await renderApp(device, `/book/${book.id}/read?readId=${read.id}`);

    const slider = await screen.findByRole("adjustable", { name: "Rating" });
    fireEvent(slider, "responderGrant", { nativeEvent: { pageX: 20, pageY: 300, locationX: 20 } });
    fireEvent(slider, "responderRelease", { nativeEvent: { pageX: 24, pageY: 200 } });

    expect(slider).toHaveAccessibilityValue({ text: "4 of 5 stars" });
});
