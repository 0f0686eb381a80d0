export const FILES = `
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
create index "filesByPalace" on "files" ("palaceId", "bytes");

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
  "requestId" text,
  "receivedBytes" bigint not null,
  "expiresAt" bigint not null,
  unique ("userId", "requestId")
);
`;
