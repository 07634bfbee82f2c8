import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './usePagedQuery';
import { useResourceMutation } from './useResourceMutation';
import { listDelegateOptions } from '../services/api/delegations';
import * as usersApi from '../services/api/users';

function buildUserKey({ id }) {
  return ['users', 'detail', id];
}

export function useUsersQuery(filters) {
  return usePagedQuery(['users', 'list'], usersApi.listUsers, filters);
}

/** The users who can approve or, with `delegatorId`, those to whom that approver can delegate. */
export function useApproverOptionsQuery({ search, delegatorId }) {
  const fetchPage = delegatorId ? listDelegateOptions : usersApi.listUsers;
  const filter = delegatorId ? { userId: delegatorId } : { canApprove: true };
  return usePagedQuery(['users', 'approvers'], fetchPage, { search, ...filter });
}

export function useUserCountsQuery(filters) {
  return useQuery({
    queryKey: ['users', 'counts', filters],
    queryFn: () => usersApi.getUserCounts(filters),
    placeholderData: keepPreviousData,
  });
}

export function useUserQuery(id) {
  return useQuery({ queryKey: buildUserKey({ id }), queryFn: () => usersApi.getUser(id) });
}

export function useUserOpenItemsQuery(id) {
  return useQuery({
    queryKey: ['users', 'openItems', id],
    queryFn: () => usersApi.getUserOpenItems(id),
    staleTime: 0,
  });
}

export function useInviteUserMutation() {
  return useResourceMutation('user', usersApi.inviteUser);
}

export function useEditUserMutation() {
  return useResourceMutation('user', usersApi.editUser, buildUserKey);
}

export function useDeactivateUserMutation() {
  return useResourceMutation('user', usersApi.deactivateUser, buildUserKey);
}

export function useReactivateUserMutation() {
  return useResourceMutation('user', usersApi.reactivateUser, buildUserKey);
}

export function useResetUserPasswordMutation() {
  return useResourceMutation('user', usersApi.resetUserPassword);
}
