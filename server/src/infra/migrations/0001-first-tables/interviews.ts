export const INTERVIEWS = `
create table "interviews" (
  "id" text primary key not null,
  "palaceId" text not null references "palaces",
  "personId" text references "people" on delete set null,
  "topic" text not null,
  "memoryId" text unique references "memories",
  "createdAt" bigint not null,
  "deletedAt" bigint,
  "sealed" bytea not null
);
create index "interviewsByPalace" on "interviews" ("palaceId", "createdAt");
create index "interviewsByPerson" on "interviews" ("personId");

create table "answers" (
  "id" text primary key not null,
  "interviewId" text not null references "interviews" on delete cascade,
  "position" integer not null,
  "isAnswered" integer not null,
  "sealed" bytea not null,
  unique ("interviewId", "position")
);

create table "takes" (
  "id" text primary key not null references "files",
  "interviewId" text not null references "interviews",
  "position" integer not null,
  "bytes" bigint not null,
  "status" text not null,
  "ms" integer not null,
  "replacedAt" bigint
);
create index "takesByInterview" on "takes" ("interviewId", "position");
`;
