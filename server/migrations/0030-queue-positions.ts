// Earlier results keep nulls, and are never pruned: nothing says that their devices received them.
export const QUEUE_POSITIONS_SQL = `
alter table "operationResult"
  add "deviceId" uuid,
  add "oldestSequence" integer,
  add "newestSequence" integer,
  add "createdAt" timestamptz;
`;
