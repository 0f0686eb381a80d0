import { type Kysely, sql } from 'kysely';

// Only text, integer, bigint and bytea, with quoted names: the same statements run on PostgreSQL.
const STATEMENTS = `
create table "secrets" (
  "id" text primary key not null,
  "sealed" bytea not null
);

create table "users" (
  "id" text primary key not null,
  "emailHash" text not null unique,
  "sealed" bytea not null,
  "locale" text not null,
  "plan" text not null,
  "usedBytes" bigint not null check ("usedBytes" >= 0),
  "reservedBytes" bigint not null check ("reservedBytes" >= 0),
  "createdAt" bigint not null
);

create table "sessions" (
  "tokenHash" text primary key not null,
  "userId" text not null references "users" on delete cascade,
  "expiresAt" bigint not null
);
create index "sessionsByUser" on "sessions" ("userId");

create table "signIns" (
  "id" text primary key not null,
  "emailHash" text not null,
  "networkHash" text not null,
  "tokenHash" text unique,
  "codeHash" text,
  "wrongCodes" integer not null,
  "sealed" bytea not null,
  "createdAt" bigint not null
);
create index "signInsByEmail" on "signIns" ("emailHash", "createdAt");
create index "signInsByNetwork" on "signIns" ("networkHash", "createdAt");

create table "palaces" (
  "id" text primary key not null,
  "ownerId" text not null references "users",
  "wrappedKey" bytea not null,
  "sealed" bytea not null,
  "status" text not null,
  "createdAt" bigint not null
);
create index "palacesByOwner" on "palaces" ("ownerId");

create table "wings" (
  "id" text primary key not null,
  "palaceId" text not null references "palaces" on delete cascade,
  "theme" text not null,
  "position" integer not null,
  "sealed" bytea not null
);
create index "wingsByPalace" on "wings" ("palaceId");

create table "rooms" (
  "id" text primary key not null,
  "palaceId" text not null references "palaces" on delete cascade,
  "wingId" text not null references "wings" on delete cascade,
  "isCorridor" integer not null,
  "position" integer not null,
  "dressing" integer not null,
  "sealed" bytea not null
);
create index "roomsByPalace" on "rooms" ("palaceId");
create index "roomsByWing" on "rooms" ("wingId", "position");

create table "files" (
  "id" text primary key not null,
  "palaceId" text not null references "palaces",
  "originalId" text not null references "files" on delete cascade,
  "size" text not null,
  "contentType" text not null,
  "bytes" bigint not null,
  "sealed" bytea,
  unique ("originalId", "size")
);
create index "filesByPalace" on "files" ("palaceId");

create table "fileParts" (
  "fileId" text not null references "files" on delete cascade,
  "start" bigint not null,
  "bytes" integer not null,
  "blobName" text not null unique,
  primary key ("fileId", "start")
);

create table "uploads" (
  "id" text primary key not null references "files",
  "userId" text not null references "users",
  "receivedBytes" bigint not null,
  "expiresAt" bigint not null
);

create table "memories" (
  "id" text primary key not null,
  "palaceId" text not null references "palaces",
  "wingId" text references "wings" on delete set null,
  "roomId" text references "rooms" on delete set null,
  "slotIndex" integer,
  "formerSlot" integer,
  "authorId" text not null references "users",
  "fileId" text not null unique references "files",
  "mediaType" text not null,
  "mediaBytes" bigint not null,
  "mediaStatus" text not null,
  "mediaMs" integer,
  "rotation" integer not null,
  "pictureVersion" integer not null,
  "voiceFileId" text unique references "files",
  "voiceBytes" bigint not null,
  "voiceStatus" text,
  "voiceMs" integer,
  "width" integer not null,
  "height" integer not null,
  "displayForm" text not null,
  "corridorAt" bigint,
  "version" integer not null,
  "createdAt" bigint not null,
  "deletedAt" bigint,
  "sealed" bytea not null,
  unique ("roomId", "slotIndex"),
  check ("deletedAt" is not null or ("roomId" is not null and "slotIndex" is not null))
);
create index "memoriesByRoom" on "memories" ("roomId", "deletedAt", "createdAt");
create index "memoriesByCorridor" on "memories" ("wingId", "deletedAt", "corridorAt");
create index "memoriesByAuthor" on "memories" ("palaceId", "authorId", "deletedAt", "createdAt");

create table "jobs" (
  "kind" text not null,
  "subject" text not null,
  "runAt" bigint not null,
  "attempts" integer not null,
  "lease" text,
  primary key ("kind", "subject")
);
create index "jobsByTime" on "jobs" ("runAt")
`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS.split(';')) {
    await sql.raw(statement).execute(db);
  }
}
