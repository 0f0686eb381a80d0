export const PALACES = `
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
`;
