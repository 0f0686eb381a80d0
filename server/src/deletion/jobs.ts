import type { JobHandlers } from '../infra/jobs';
import type { Services } from '../services';
import { eraseAccount } from './erasing';

export const deletionJobs = (services: Services): JobHandlers => ({
  'erase-account': (id, stopping) => eraseAccount(services, id, stopping),
});
