import type { Api } from '../http/api';

export function peopleRoutes(_api: Api): void {}
