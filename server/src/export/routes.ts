import type { Api } from '../http/api';

export function exportRoutes(_api: Api): void {}
