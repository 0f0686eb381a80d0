import type { JobHandlers } from '../infra/jobs';
import type { Services } from '../services';

export const legacyJobs = (_services: Services): JobHandlers => ({});
