import type { JobHandlers } from '../infra/jobs';
import type { Services } from '../services';

export const exportJobs = (_services: Services): JobHandlers => ({});
