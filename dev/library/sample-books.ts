import type { BookStatus } from "@/models/book";

/** Title, author, page count, genres and tropes. */
export type SampleBook = [string, string, number, string[], string[]];

/** Public-domain books. Finished ones are listed from the most recently read. */
export const SAMPLE_BOOKS: Record<BookStatus, SampleBook[]> = {
    reading: [
        ["Middlemarch", "George Eliot", 880, ["Classics", "Literary Fiction"], ["small town", "slow burn"]],
        ["Jane Eyre", "Charlotte Brontë", 532, ["Classics", "Gothic"], ["slow burn"]],
    ],
    paused: [["War and Peace", "Leo Tolstoy", 1296, ["Historical Fiction"], ["coming of age"]]],
    dnf: [
        ["Ulysses", "James Joyce", 732, ["Literary Fiction"], []],
        ["The Life and Opinions of Tristram Shandy, Gentleman", "Laurence Sterne", 588, ["Classics"], []],
    ],
    want: [
        ["The Blue Castle", "L. M. Montgomery", 248, ["Romance"], ["found family", "second chance"]],
        ["To the Lighthouse", "Virginia Woolf", 209, ["Literary Fiction"], []],
        ["Passing", "Nella Larsen", 141, ["Literary Fiction"], ["unreliable narrator"]],
        ["The Secret Garden", "Frances Hodgson Burnett", 331, ["Children's"], ["found family"]],
        ["Silas Marner", "George Eliot", 230, ["Classics"], ["found family", "redemption arc"]],
        ["Bleak House", "Charles Dickens", 1017, ["Classics", "Mystery"], ["found family"]],
        ["吾輩は猫である", "夏目漱石", 470, ["Classics"], ["unreliable narrator"]],
        ["Преступление и наказание", "Фёдор Достоевский", 592, ["Classics"], ["redemption arc"]],
        ["Lud-in-the-Mist", "Hope Mirrlees", 288, ["Fantasy"], ["small town"]],
        ["The Tenant of Wildfell Hall", "Anne Brontë", 542, ["Classics", "Gothic"], ["second chance"]],
        ["Leaves of Grass", "Walt Whitman", 384, ["Poetry"], []],
        ["The Voyage of the Beagle", "Charles Darwin", 448, ["Nature"], []],
        ["Lolly Willowes", "Sylvia Townsend Warner", 222, ["Fantasy"], ["small town"]],
    ],
    finished: [
        ["Persuasion", "Jane Austen", 249, ["Romance", "Classics"], ["second chance", "slow burn"]],
        ["Dracula", "Bram Stoker", 418, ["Horror", "Gothic"], ["found family"]],
        ["My Ántonia", "Willa Cather", 232, ["Classics"], ["coming of age"]],
        ["Moby-Dick", "Herman Melville", 654, ["Classics"], ["quest"]],
        ["The Time Machine", "H. G. Wells", 118, ["Science Fiction"], ["time travel"]],
        ["Emma", "Jane Austen", 474, ["Romance", "Classics"], ["friends to lovers", "small town"]],
        ["Howards End", "E. M. Forster", 318, ["Literary Fiction"], []],
        ["Walden", "Henry David Thoreau", 352, ["Nature", "Memoir"], []],
        ["Little Women", "Louisa May Alcott", 449, ["Classics"], ["coming of age"]],
        ["Orlando", "Virginia Woolf", 228, ["Literary Fiction", "Fantasy"], []],
        ["Cane", "Jean Toomer", 176, ["Poetry"], []],
        ["The Odyssey", "Homer", 541, ["Classics", "Poetry"], ["quest"]],
        ["Cranford", "Elizabeth Gaskell", 257, ["Classics"], ["small town", "found family"]],
        ["Frankenstein", "Mary Shelley", 260, ["Gothic", "Science Fiction"], ["unreliable narrator"]],
        ["Villette", "Charlotte Brontë", 573, ["Classics", "Gothic"], ["slow burn", "unreliable narrator"]],
        ["Carmilla", "Sheridan Le Fanu", 108, ["Horror", "Gothic"], []],
        ["Dubliners", "James Joyce", 207, ["Short Stories"], []],
        ["Ethan Frome", "Edith Wharton", 128, ["Classics"], ["love triangle"]],
        ["Candide", "Voltaire", 144, ["Classics"], ["quest"]],
        ["Kokoro", "Natsume Sōseki", 248, ["Literary Fiction"], ["love triangle"]],
        ["North and South", "Elizabeth Gaskell", 521, ["Romance"], ["enemies to lovers", "slow burn"]],
        ["Anne of the Island", "L. M. Montgomery", 243, ["Romance"], ["friends to lovers"]],
        ["Anne of Avonlea", "L. M. Montgomery", 276, ["Children's"], ["small town"]],
        ["Anne of Green Gables", "L. M. Montgomery", 320, ["Children's"], ["found family", "coming of age"]],
        ["The Moonstone", "Wilkie Collins", 528, ["Mystery"], ["unreliable narrator"]],
        ["A Room with a View", "E. M. Forster", 240, ["Romance"], ["love triangle"]],
        ["The Count of Monte Cristo", "Alexandre Dumas", 1276, ["Classics"], ["redemption arc"]],
        ["The King of Elfland's Daughter", "Lord Dunsany", 240, ["Fantasy"], ["quest"]],
        ["Pride and Prejudice", "Jane Austen", 432, ["Romance", "Classics"], ["enemies to lovers", "slow burn"]],
        ["The Hound of the Baskervilles", "Arthur Conan Doyle", 256, ["Mystery"], []],
        ["The Age of Innocence", "Edith Wharton", 293, ["Romance"], ["love triangle"]],
        ["The Souls of Black Folk", "W. E. B. Du Bois", 288, ["Essays"], []],
        ["The Enchanted April", "Elizabeth von Arnim", 232, ["Romance"], ["found family", "second chance"]],
        ["Wuthering Heights", "Emily Brontë", 416, ["Gothic"], ["unreliable narrator"]],
        ["The War of the Worlds", "H. G. Wells", 192, ["Science Fiction"], []],
        ["Anna Karenina", "Leo Tolstoy", 864, ["Classics"], ["love triangle"]],
        ["The Wind in the Willows", "Kenneth Grahame", 256, ["Fantasy"], ["found family"]],
        ["The Woman in White", "Wilkie Collins", 672, ["Mystery", "Gothic"], []],
        ["Treasure Island", "Robert Louis Stevenson", 292, ["Classics"], ["quest", "coming of age"]],
        ["The Awakening", "Kate Chopin", 195, ["Literary Fiction"], []],
        ["Great Expectations", "Charles Dickens", 544, ["Classics"], ["coming of age"]],
        ["The Princess and the Goblin", "George MacDonald", 241, ["Fantasy"], ["quest"]],
    ],
};

export const SAMPLE_SERIES = {
    name: "Anne of Green Gables",
    titles: ["Anne of Green Gables", "Anne of Avonlea", "Anne of the Island"],
};

/** The books that are audiobooks. */
export const SAMPLE_NARRATORS: Record<string, string> = {
    "Jane Eyre": "Thandiwe Newton",
    Dracula: "Simon Vance",
    Emma: "Juliet Stevenson",
    Frankenstein: "Dan Stevens",
    "North and South": "Juliet Stevenson",
    "Pride and Prejudice": "Rosamund Pike",
    "Great Expectations": "Simon Vance",
};

/** Title, page and text. */
export const SAMPLE_QUOTES: [string, number | null, string][] = [
    ["Middlemarch", 194, "It would be like hearing the grass grow and the squirrel's heart beat."],
    ["Jane Eyre", null, "I am no bird; and no net ensnares me."],
    ["Persuasion", 223, "You pierce my soul. I am half agony, half hope."],
    ["My Ántonia", 14, "That is happiness; to be dissolved into something complete and great."],
    ["Moby-Dick", 61, "It is not down in any map; true places never are."],
    ["Little Women", 412, "I'm not afraid of storms, for I'm learning how to sail my ship."],
];

/** Title, position and text. */
export const SAMPLE_NOTES: [string, number, string][] = [
    ["Jane Eyre", 480, "Missed my stop listening to this. I had forgotten how funny she is."],
    ["Middlemarch", 280, "I expected to dislike Casaubon. I did not expect to feel sorry for him."],
    ["Moby-Dick", 300, "Everyone warned me about the whale chapters. They are the best part."],
];

export const SAMPLE_REVIEWS: Record<string, string> = {
    Persuasion: "Quiet for two hundred pages, and then the letter. Better at thirty than it was at twenty.",
    Dracula: "A book about friends who are very good at paperwork. The ship's log still got me.",
    Cranford: "Nothing happens, and I would happily have read twice as much of it.",
};
