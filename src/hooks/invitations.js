import { useQuery } from '@tanstack/react-query';

import { useResourceMutation } from './useResourceMutation';
import * as invitationsApi from '../services/api/invitations';

export function useInvitationProgressQuery() {
  return useQuery({ queryKey: ['invitations'], queryFn: invitationsApi.getInvitationProgress });
}

export function useSendInvitationsMutation() {
  return useResourceMutation('invitation', invitationsApi.sendInvitations);
}

export function useCreatePasswordSheetMutation() {
  return useResourceMutation('user', invitationsApi.createPasswordSheet);
}
