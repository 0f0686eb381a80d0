export const EXPORT = `
create table "exportJobs" (
  "id" text primary key not null,
  "userId" text not null unique references "users" on delete cascade,
  "status" text not null,
  "bytes" bigint not null,
  "memoryCount" integer not null,
  "damagedCount" integer not null,
  "damagedIds" text not null,
  "expiresAt" bigint not null
);
`;
