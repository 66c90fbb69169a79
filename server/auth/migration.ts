import { sql, type Migration } from 'kysely';

export const accountsMigration: Migration = {
  async up(db) {
    await sql`
      create sequence "userNumber" as integer;

      create table credential (
        "userId" text primary key,
        email text not null unique,
        "passwordHash" text,
        "lastDeviceNumber" integer not null default 0
      );

      create table device (
        id uuid primary key,
        "userId" text not null references credential,
        number integer not null,
        name text,
        "createdAt" timestamptz not null,
        "lastSyncedAt" timestamptz,
        "revokedAt" timestamptz,
        unique ("userId", number)
      );

      create table "tokenPair" (
        id bigint generated always as identity primary key,
        "refreshTokenHash" text not null unique,
        "accessTokenHash" text not null unique,
        "deviceId" uuid not null references device,
        "predecessorId" bigint,
        "accessExpiresAt" timestamptz not null,
        "refreshExpiresAt" timestamptz not null
      );
      create index on "tokenPair" ("deviceId");

      create table "accountCode" (
        "userId" text not null references credential,
        "codeHash" text not null,
        "expiresAt" timestamptz not null,
        primary key ("userId", "codeHash")
      );

      create table "rateLimit" (
        "keyHash" text primary key,
        "attemptCount" integer not null,
        "expiresAt" timestamptz not null
      );
      create index on "rateLimit" ("expiresAt");
    `.execute(db);
  },
};
