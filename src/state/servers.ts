import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ServerWithShares, ShareSelection } from '../db/queries/servers';
import type { AvailableShare, Login, LoginRequest } from '../services/servers/login';
import type { ServerService } from '../services/servers/serverService';
import { useServices } from './services';

const INLINE_ERROR = { hasInlineError: true };

function useServerQuery<Selected>(
  select: (servers: ServerWithShares[]) => Selected,
): UseQueryResult<Selected> {
  const { servers } = useServices();
  return useQuery({
    queryKey: ['servers'],
    queryFn: servers.listServers,
    meta: { invalidatedBy: ['serversChanged'] },
    select,
  });
}

export function useServers(): UseQueryResult<ServerWithShares[]> {
  return useServerQuery((servers) => servers);
}

/** Undefined while loading, and after the server is removed. */
export function useServer(serverId: number): ServerWithShares | undefined {
  return useServerQuery((servers) => servers.find(({ id }) => id === serverId)).data;
}

export function useShareServer(shareId: number | null | undefined): ServerWithShares | undefined {
  return useServerQuery((servers) =>
    servers.find(({ shares }) => shares.some(({ id }) => id === shareId)),
  ).data;
}

/** The shares whose server is offline or needs new credentials. */
export function useUnavailableShareIds(): ReadonlySet<number> {
  const { data: shareIds } = useServerQuery((servers) =>
    servers
      .filter(({ status }) => status !== 'online')
      .flatMap(({ shares }) => shares.map(({ id }) => id)),
  );
  return useMemo(() => new Set(shareIds), [shareIds]);
}

/** Resolves to whether the server answers. */
export function useCheckServer(): UseMutationResult<boolean, Error, number> {
  return useMutation({ mutationFn: useServices().servers.checkServer });
}

export interface VerifiedLogin {
  login: Login;
  shares: AvailableShare[];
}

async function logInAndListShares(
  servers: ServerService,
  request: LoginRequest,
): Promise<VerifiedLogin> {
  const login = await servers.logIn(request);
  try {
    return { login, shares: await servers.listAvailableShares(login) };
  } catch (error) {
    await servers.discardLogin(login);
    throw error;
  }
}

// A mutation's variables hold the password, so `gcTime: 0` drops them with the screen.
export function useLogIn(): UseMutationResult<VerifiedLogin, Error, LoginRequest> {
  const { servers } = useServices();
  return useMutation({
    mutationFn: (request: LoginRequest) => logInAndListShares(servers, request),
    meta: INLINE_ERROR,
    gcTime: 0,
  });
}

export function useUpdateLogin(
  serverId: number,
): UseMutationResult<void, Error, LoginRequest & { displayName: string }> {
  const { servers } = useServices();
  return useMutation({
    mutationFn: ({ displayName, ...request }) =>
      servers.updateLogin(serverId, request, displayName),
    meta: INLINE_ERROR,
    gcTime: 0,
  });
}

export function useAddServer(
  login: Login,
  names: { displayName: string; serviceName: string | null },
): UseMutationResult<ServerWithShares, Error, ShareSelection[]> {
  const { servers } = useServices();
  return useMutation({
    mutationFn: (shares) => servers.addServer(login, names, shares),
    gcTime: 0,
  });
}

export function useAvailableShares(serverId: number): UseQueryResult<AvailableShare[]> {
  const { servers } = useServices();
  return useQuery({
    queryKey: ['availableShares', serverId],
    queryFn: () => servers.listAvailableShares(serverId),
    meta: { invalidatedBy: ['serverRecovered'] },
    gcTime: 0,
  });
}

export function useInspectShare(
  target: Login | number,
): UseMutationResult<AvailableShare, Error, string> {
  const { servers } = useServices();
  return useMutation({
    mutationFn: (name) => servers.inspectShare(target, name),
    meta: INLINE_ERROR,
    gcTime: 0,
  });
}

export function useSelectShares(
  serverId: number,
): UseMutationResult<void, Error, ShareSelection[]> {
  const { servers } = useServices();
  return useMutation({ mutationFn: (shares) => servers.selectShares(serverId, shares) });
}

export function useRemoveServer(): UseMutationResult<void, Error, number> {
  return useMutation({ mutationFn: useServices().servers.removeServer });
}
