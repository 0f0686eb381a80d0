import type { JobHandlers } from '../infra/jobs';
import type { Services } from '../services';

export const deletionJobs = (_services: Services): JobHandlers => ({});
