export const PEOPLE = `
create table "people" (
  "id" text primary key not null,
  "palaceId" text not null references "palaces",
  "portraitFileId" text unique references "files",
  "portraitBytes" bigint not null,
  "createdAt" bigint not null,
  "sealed" bytea not null
);
create index "peopleByPalace" on "people" ("palaceId");

create table "replacedPortraits" (
  "id" text primary key not null references "files",
  "personId" text not null references "people" on delete cascade,
  "bytes" bigint not null,
  "deletedAt" bigint not null
);
create index "replacedPortraitsByPerson" on "replacedPortraits" ("personId");

create table "tags" (
  "memoryId" text not null references "memories" on delete cascade,
  "personId" text not null references "people" on delete cascade,
  primary key ("memoryId", "personId")
);
create index "tagsByPerson" on "tags" ("personId", "memoryId");

create table "relations" (
  "id" text primary key not null,
  "palaceId" text not null references "palaces",
  "fromPersonId" text not null references "people" on delete cascade,
  "toPersonId" text not null references "people" on delete cascade,
  "kind" text not null,
  "createdAt" bigint not null,
  unique ("fromPersonId", "toPersonId", "kind")
);
create index "relationsByPalace" on "relations" ("palaceId");
create index "relationsByTarget" on "relations" ("toPersonId");
`;
