import {LINK_PREFIX} from '../../constants/links';

export const GROUP_INVITATION_PATH = 'groups/join';

export function buildInvitationLink(joinCode: string): string {
  return `${LINK_PREFIX}${GROUP_INVITATION_PATH}/${joinCode}`;
}
