import type { Api } from '../http/api';

export function deletionRoutes(_api: Api): void {}
