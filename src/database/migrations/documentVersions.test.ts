import { MIGRATIONS } from '.';
import { createNodeSqlite } from '../../../test/support/nodeSqlite';
import { migrateDatabase } from '../migrate';

const RELEASED_VERSION = 5;

test('a certificate that version 1.0 signed before its first push is pushed with the signed PDF alone', async () => {
  const connection = await createNodeSqlite().openDatabase('released');
  await connection.executeScript(`${MIGRATIONS.slice(0, RELEASED_VERSION).join('')}
    INSERT INTO "document" ("id", "version", "updatedAt", "pdfUri") VALUES ('a', 0, '', 'signed');
    INSERT INTO "syncOp"
      ("id", "entity", "recordId", "op", "isCreate", "baseVersion", "createdAt", "payload", "earlierValues")
      SELECT "key", 'document', 'a', 'upsert', "key" = 0, 0, '', json_object('pdfUri', "value"), '{}'
      FROM json_each('[null, "unsigned", null, "signed"]');
    INSERT INTO "fileUpload" ("entity", "recordId", "fileKey", "operationSequence", "createdAt")
      VALUES ('document', 'a', 'unsigned', 2, ''), ('document', 'a', 'signed', 4, '');
    PRAGMA user_version = ${RELEASED_VERSION};`);

  await migrateDatabase(connection);

  const rows = await connection.executeQuery(
    `SELECT "payload" ->> 'pdfUri' AS "fileKey" FROM "syncOp" WHERE "fileKey" IS NOT NULL
     UNION ALL SELECT "fileKey" FROM "fileUpload"`,
    [],
  );
  await connection.close();
  expect(rows).toEqual([{ fileKey: 'signed' }, { fileKey: 'signed' }]);
});
