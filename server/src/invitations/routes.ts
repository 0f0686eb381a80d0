import type { Api } from '../http/api';

export function invitationRoutes(_api: Api): void {}
