import type { TeamMember } from '../domain/district/team';
import type { ApiClient } from './apiClient';

export function requestMembers(api: ApiClient): Promise<TeamMember[]> {
  return api.sendRequest({ url: '/team/members' });
}
