import type { Api } from '../http/api';

export function interviewRoutes(_api: Api): void {}
