export const JOBS = `
create table "jobs" (
  "kind" text not null,
  "subject" text not null,
  "runAt" bigint not null,
  "attempts" integer not null,
  "lease" text,
  primary key ("kind", "subject")
);
create index "jobsByTime" on "jobs" ("runAt");
create index "jobsBySubject" on "jobs" ("subject");
`;
