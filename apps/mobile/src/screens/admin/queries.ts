import {
  auditEventSchema,
  deviceSchema,
  invitedUserSchema,
  listedCopySchema,
  serverStatusSchema,
  userSchema,
} from '@clinic-photos/domain';
import type {
  AuditAction,
  AuditEvent,
  Device,
  DeviceEdit,
  InvitedUser,
  ListedCopy,
  NewUser,
  ServerStatus,
  User,
  UserEdit,
} from '@clinic-photos/domain';
import type { ServerApi, ServerCall } from '@clinic-photos/sync';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useEngine } from '@/engine';

const REFRESH_MS = 3000;
const EVENTS_A_PAGE = 50;

interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

/** The server takes a blank parameter as absent. */
function readPage<Item>(
  server: ServerApi,
  path: string,
  query: Record<string, string>,
  itemSchema: z.ZodType<Item>,
): Promise<Page<Item>> {
  const pageSchema = z.object({ items: z.array(itemSchema), nextCursor: z.string().nullish() });
  return server.json({ path: `${path}?${new URLSearchParams(query).toString()}` }, pageSchema);
}

function useList<Item>(
  path: string,
  itemSchema: z.ZodType<Item>,
  nameOf: (item: Item) => string,
  polls = true,
): UseQueryResult<Item[]> {
  const { server } = useEngine();
  return useQuery({
    queryKey: [path],
    queryFn: async () => {
      const items: Item[] = [];
      let cursor = '';
      do {
        const page = await readPage(server, path, { cursor }, itemSchema);
        items.push(...page.items);
        cursor = page.nextCursor ?? '';
      } while (cursor);
      return items.sort((one, other) => nameOf(one).localeCompare(nameOf(other)));
    },
    refetchInterval: polls && REFRESH_MS,
  });
}

export function useStaff({ polls = true } = {}): UseQueryResult<User[]> {
  return useList('/users', userSchema, (user) => user.displayName, polls);
}

export function useDevices(): UseQueryResult<Device[]> {
  return useList('/devices', deviceSchema, (device) => device.label);
}

/** Each caller that polls has a timer of its own, so rows leave that to their page. */
export function useServerStatus({ polls = true } = {}): UseQueryResult<ServerStatus> {
  const { server } = useEngine();
  return useQuery({
    queryKey: ['/status'],
    queryFn: () => server.json({ path: '/status' }, serverStatusSchema),
    refetchInterval: polls && REFRESH_MS,
  });
}

export function useStrayCopies(): UseQueryResult<Page<ListedCopy>> {
  const { server } = useEngine();
  return useQuery({
    queryKey: ['/stray-copies'],
    queryFn: () => readPage(server, '/stray-copies', { limit: '100' }, listedCopySchema),
    refetchInterval: REFRESH_MS,
  });
}

/** A blank `mrn`, `userId` or `action` matches all. */
export interface AuditFilter {
  mrn: string;
  userId: string;
  action: AuditAction | '';
  downloads: boolean;
}

export function useAuditPage(filter: AuditFilter, cursor = ''): UseQueryResult<Page<AuditEvent>> {
  const { server } = useEngine();
  const query = { ...filter, downloads: String(filter.downloads), cursor, limit: String(EVENTS_A_PAGE) };
  return useQuery({
    queryKey: ['/audit-events', query],
    queryFn: () => readPage(server, '/audit-events', query, auditEventSchema),
    // Only the newest page can change.
    refetchInterval: cursor ? false : REFRESH_MS,
    gcTime: 0,
  });
}

/** A call after which the list that it changed is read again. */
function useChange<Input, Result>(
  list: '/users' | '/devices' | '/status' | '/stray-copies',
  callFor: (input: Input) => ServerCall,
  schema: z.ZodType<Result>,
): UseMutationResult<Result, Error, Input> {
  const { server } = useEngine();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => server.json(callFor(input), schema),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [list] }),
  });
}

export function useInvite(): UseMutationResult<InvitedUser, Error, NewUser> {
  return useChange('/users', (body) => ({ method: 'POST', path: '/users', body }), invitedUserSchema);
}

export function useUserEdit(id: string): UseMutationResult<User, Error, UserEdit> {
  return useChange('/users', (body) => ({ method: 'PATCH', path: `/users/${id}`, body }), userSchema);
}

export function usePasswordReset(id: string): UseMutationResult<InvitedUser, Error, void> {
  const call = { method: 'POST', path: `/users/${id}/reset-password`, body: {} } as const;
  return useChange('/users', () => call, invitedUserSchema);
}

export function useKeyConfirmation(): UseMutationResult<ServerStatus, Error, void> {
  return useChange('/status', () => ({ method: 'POST', path: '/status/key-kept', body: {} }), serverStatusSchema);
}

export function useTickOff(id: string): UseMutationResult<unknown, Error, void> {
  return useChange(
    '/stray-copies',
    () => ({ method: 'POST', path: `/stray-copies/${id}/done`, body: {} }),
    z.unknown(),
  );
}

export function useDeviceEdit(id: string): UseMutationResult<Device, Error, DeviceEdit> {
  return useChange('/devices', (body) => ({ method: 'PATCH', path: `/devices/${id}`, body }), deviceSchema);
}

const DECISION_CALLS = {
  approve: { action: 'approve', body: {} },
  revoke: { action: 'revoke', body: {} },
  markStolen: { action: 'revoke', body: { stolen: true } },
};
export type DeviceDecision = keyof typeof DECISION_CALLS;

export function useDeviceDecision(id: string): UseMutationResult<Device, Error, DeviceDecision> {
  function callFor(decision: DeviceDecision): ServerCall {
    const { action, body } = DECISION_CALLS[decision];
    return { method: 'POST', path: `/devices/${id}/${action}`, body };
  }
  return useChange('/devices', callFor, deviceSchema);
}
