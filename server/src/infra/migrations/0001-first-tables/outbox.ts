export const OUTBOX = `
create table "outbox" (
  "id" text primary key not null,
  "userId" text not null references "users" on delete cascade,
  "emailHash" text not null,
  "sealed" bytea not null,
  "createdAt" bigint not null
);
`;
