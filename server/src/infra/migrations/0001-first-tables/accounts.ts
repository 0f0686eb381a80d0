export const ACCOUNTS = `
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
`;
