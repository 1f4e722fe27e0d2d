import { formatBackupDate, isPastReminderInterval } from "./backup-reminder";

const TODAY = "2026-06-17";

function getNoon(date) {
    return new Date(`${date}T12:00:00`).getTime();
}

test("a backup that is 14 days old is not overdue", () => {
    expect(isPastReminderInterval(getNoon("2026-06-03"), TODAY)).toBe(false);
});

test("a backup that is 15 days old is overdue", () => {
    expect(isPastReminderInterval(getNoon("2026-06-02"), TODAY)).toBe(true);
});

test.each([
    ["2026-06-17", "Today"],
    ["2026-06-16", "Yesterday"],
    ["2026-06-14", "3 days ago"],
    ["2026-06-01", "Jun 1"],
])("formats a backup made on %s as %s", (date, expected) => {
    expect(formatBackupDate(getNoon(date), TODAY)).toBe(expected);
});
