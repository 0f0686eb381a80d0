import type { Api } from '../http/api';

export function passkeyRoutes(_api: Api): void {}
