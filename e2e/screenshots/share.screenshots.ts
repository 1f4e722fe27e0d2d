import path from "node:path";

import { clickButton, completeOnboarding, loadDevLibrary, openTab } from "../support/app-actions";
import { REPOSITORY_ROOT } from "../support/base-config";
import { captureScreen } from "../support/capture-screen";
import { test } from "../support/fixtures";
import { downloadCard, getStoredCoverFields, restoreRecords } from "../support/share-actions";

const LAST_YEAR = new Date().getFullYear() - 1;
const LONG_TITLE =
    "The Life and Strange Surprizing Adventures of Robinson Crusoe, of York, Mariner, Who Lived Eight and Twenty Years All Alone";
const TITLES = [
    LONG_TITLE,
    "吾輩は猫である",
    "Преступление и наказание",
    "ألف ليلة وليلة",
    "Emma",
    "गोदान",
    "Howards End",
];
const LONG_QUOTE = "It is not down in any map; true places never are. Call me Ishmael. ".repeat(30).slice(0, 2000);

function chooseOption(page, name) {
    return page.getByRole("radio", { name, exact: true }).click();
}

/** Saves the open card's own images as screenshots/cards/<name>-<format>.png. */
async function saveCardImages(page, name, cardStyle) {
    await chooseOption(page, cardStyle);
    for (const format of ["Post", "Story"]) {
        const download = await downloadCard(page, format);
        await download.saveAs(path.join(REPOSITORY_ROOT, "screenshots/cards", `${name}-${format.toLowerCase()}.png`));
    }
}

async function openSupport(page, billingMode) {
    await openTab(page, "More");
    await chooseOption(page, `Billing: ${billingMode}`);
    await clickButton(page, "Support Deckle");
}

async function buySupporterPack(page) {
    await openSupport(page, "Succeed");
    await clickButton(page, /^Get the pack/);
    await page.getByText("All five card styles are yours.").waitFor();
    await clickButton(page, "Back");
}

async function fillReaderCard(page) {
    const slots = [
        { steps: [], title: "Passing" },
        { steps: ["Previous cover"], title: "The Blue Castle" },
        { steps: ["Next cover", "Next cover"], title: "Moby-Dick" },
    ];
    for (const { steps, title } of slots) {
        for (const buttonName of [...steps, /cover: empty$/]) {
            await clickButton(page, buttonName);
        }
        await page.getByLabel("Search your books").fill(title);
        await clickButton(page, new RegExp(`^${title},`));
    }
    await clickButton(page, "Previous cover");
    await page.getByLabel("Name or handle").fill("@nightreader");
    await page.getByLabel("Add a genre").fill("Classics, Gothic, Romance");
    await clickButton(page, "Add this genre");
    await page.getByLabel("Add a mood").fill("reflective, hopeful, a little dark");
    await clickButton(page, "Add this mood");
}

async function buildExtremeLibrary() {
    const books = Array.from({ length: 180 }, (_, index) => ({
        id: `book-${index}`,
        title: TITLES[index % TITLES.length],
        authors: [index === 1 ? "夏目漱石" : `Marguerite Wolfeschlegelstein ${index}`],
        status: "finished",
        pageCount: 120 + ((index * 97) % 600),
        genres: ["Contemporary literary fiction"],
        shelfIds: index === 1 ? ["single"] : [],
    }));
    Object.assign(books[4], await getStoredCoverFields());
    const finishYears = [...Array(150).fill("2024"), "2023", "2022", "2022", "2022", ...Array(26).fill("2021")];
    return {
        book: books,
        read: books.map(({ id }, index) => ({
            id,
            bookId: id,
            outcome: "finished",
            format: "print",
            finishedAt: finishYears[index],
            rating: index % 20 === 4 ? 5 : 3.75,
        })),
        session: [{ id: "session", bookId: "book-4", readId: "book-4", date: "2021-08-09", toPos: 40 }],
        shelf: [{ id: "single", name: "Books I would press on a total stranger!" }],
        quote: [
            { id: "long", bookId: "book-0", text: LONG_QUOTE },
            { id: "japanese", bookId: "book-1", text: "吾輩は猫である。名前はまだ無い。".repeat(125) },
            {
                id: "verse",
                bookId: "book-2",
                text: "Я вас любил: любовь ещё, быть может,\nВ душе моей угасла не совсем;",
            },
        ],
        readerCard: [
            {
                id: "reader-card",
                handle: "@the_midnight_marginalia_maven",
                genres: [
                    "Contemporary literary fiction",
                    "Science Fiction",
                    "Memoir",
                    "推理小説",
                    "Historical Fiction",
                ],
                moods: ["adventurous", "lighthearted", "challenging", "mysterious", "quietly devastating"],
                coverBookIds: ["book-4", "book-0", "book-3"],
            },
        ],
    };
}

test("the Reader Card editor and the Share screen", async ({ page }) => {
    await loadDevLibrary(page);
    await openTab(page, "More");
    await clickButton(page, /^Your Reader Card/);
    await captureScreen(page, "reader-card-empty");
    await fillReaderCard(page);
    await captureScreen(page, "reader-card");
    await clickButton(page, "Share");
    await chooseOption(page, "Plum");
    await captureScreen(page, "share-locked");
    await page.goto("/more");
    await page.getByText("@nightreader").waitFor();
    await captureScreen(page, "more-reader-card");
    await page.goto(`/share?card=year&year=${LAST_YEAR}`);
    await chooseOption(page, "Story");
    await captureScreen(page, "share");
    await page.goto("/share?card=year");
    await page.getByText("No card to show").waitFor();
    await captureScreen(page, "share-invalid-link");
});

test("Support", async ({ page }) => {
    await completeOnboarding(page);
    await openSupport(page, "No store");
    await captureScreen(page, "support-unreachable");
    for (const billingMode of ["Cancel", "Fail", "Delay"]) {
        await clickButton(page, "Back");
        await openSupport(page, billingMode);
        await clickButton(page, /^Get the pack/);
        await captureScreen(page, `support-${billingMode.toLowerCase()}`);
    }
    await page.getByText("You have the Supporter Pack").waitFor();
    await captureScreen(page, "support-owned");
});

test.describe("saved images", () => {
    test.skip(({ viewport }) => viewport.width !== 390, "A saved image does not depend on the viewport.");

    test("each card of the sample library", async ({ page }) => {
        await loadDevLibrary(page);
        await buySupporterPack(page);
        await clickButton(page, /^Your Reader Card/);
        await fillReaderCard(page);
        await clickButton(page, "Share");
        await saveCardImages(page, "reader", "Plum");
        await page.goto(`/share?card=year&year=${LAST_YEAR}`);
        await saveCardImages(page, "year", "Midnight");
        await page.goto(`/share?card=calendar&month=${LAST_YEAR}-12`);
        await saveCardImages(page, "calendar", "Parchment");

        await page.goto("/journal");
        await page.getByRole("button", { name: "Quote options" }).first().click();
        await clickButton(page, "Share as a card");
        await saveCardImages(page, "quote", "Parchment");
        await clickButton(page, "Close");

        await openTab(page, "Shelves");
        await clickButton(page, /^Comfort reads/);
        await page.goto(`/share?card=shelf&shelfId=${page.url().split("/").at(-1)}`);
        await saveCardImages(page, "shelf", "Evergreen");

        await page.goBack();
        await clickButton(page, /^Howards End/);
        await page.waitForURL(/\/book\//);
        await page.goto(`/share?card=book&bookId=${page.url().split("/").at(-1)}`);
        await saveCardImages(page, "book", "Terracotta");
    });

    test("cards of one book, of 150, and of long and non-Latin text", async ({ page }) => {
        const cards = [
            ["year-150", "year&year=2024", "Evergreen"],
            ["year-1", "year&year=2023", "Plum"],
            ["year-3", "year&year=2022", "Terracotta"],
            ["year-all", "year&year=all", "Parchment"],
            ["calendar-1", "calendar&month=2021-08", "Midnight"],
            ["shelf-180", "shelf&shelfId=finished", "Parchment"],
            ["shelf-1", "shelf&shelfId=single", "Terracotta"],
            ["quote-long", "quote&quoteId=long", "Midnight"],
            ["quote-japanese", "quote&quoteId=japanese", "Parchment"],
            ["quote-verse", "quote&quoteId=verse", "Plum"],
            ["reader-long", "reader", "Parchment"],
        ];
        test.slow();
        await restoreRecords(page, await buildExtremeLibrary());
        await page.goto("/share?card=book&bookId=book-0");
        await saveCardImages(page, "book-long-watermarked", "Midnight");
        await clickButton(page, "Close");
        await buySupporterPack(page);
        for (const [name, query, cardStyle] of cards) {
            await page.goto(`/share?card=${query}`);
            await saveCardImages(page, name, cardStyle);
        }
    });
});
