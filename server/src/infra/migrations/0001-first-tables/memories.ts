export const MEMORIES = `
create table "memories" (
  "id" text primary key not null,
  "palaceId" text not null references "palaces",
  "wingId" text references "wings" on delete set null,
  "roomId" text references "rooms" on delete set null,
  "slotIndex" integer,
  "formerSlot" integer,
  "authorId" text references "users",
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
  "answerCount" integer,
  "answerBytes" bigint not null default 0,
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
create index "memoriesByUser" on "memories" ("authorId", "palaceId");

create table "replacedFiles" (
  "id" text primary key not null references "files",
  "memoryId" text not null references "memories",
  "kind" text not null,
  "bytes" bigint not null,
  "status" text not null,
  "ms" integer,
  "width" integer not null,
  "height" integer not null,
  "rotation" integer not null,
  "deletedAt" bigint not null
);
create index "replacedFilesByMemory" on "replacedFiles" ("memoryId");
`;
