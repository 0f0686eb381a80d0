import type { Api } from '../http/api';

export function legacyRoutes(_api: Api): void {}
