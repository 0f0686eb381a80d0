import type { ErrorCode } from '@palace/domain';

/** A request that we will not carry out. Its message goes to the caller, so it holds no personal text. */
export class Refusal extends Error {
  constructor(readonly code: ErrorCode, message: string) {
    super(message);
  }
}

/** Something that the operator must put right. It is printed without a stack. */
export class SetupError extends Error {}

/** The database or the file store gave no answer. It says nothing about the data, and trying again may work. */
export class Outage extends SetupError {}
