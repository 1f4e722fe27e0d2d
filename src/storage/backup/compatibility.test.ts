import { createSqlJsDriver } from "@dev/stand-ins/sqljs-driver";
import { dumpLibrary, readBackupFixture, restoreDevice } from "@tests/support/backups";
import { createTestDevice } from "@tests/support/test-device";

// Readers hold files like these fixtures. When one fails to open, fix the code and leave the fixture as it is.
const VERSION_1_RECORDS = JSON.parse(readBackupFixture("version-1-records.json"));

test("restores every record and the cover of a version 1 backup", async () => {
    const device = await createTestDevice();

    await restoreDevice(device, readBackupFixture("version-1-backup.zip"));

    const { records, covers } = await dumpLibrary(device);
    expect(records).toMatchObject(VERSION_1_RECORDS);
    expect(covers).toEqual({ [records.book[0].coverLocalPath]: [...readBackupFixture("cover.jpg")] });
});

test("migrates a version 1 database and keeps every record", async () => {
    const driver = await createSqlJsDriver(readBackupFixture("version-1-database.sqlite"));

    const device = await createTestDevice({ services: { openSqlDriver: async () => driver } });

    expect((await dumpLibrary(device)).records).toMatchObject(VERSION_1_RECORDS);
});
