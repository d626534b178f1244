import { deviceSchema, invitedUserSchema, userSchema } from '@clinic-photos/domain';
import type { Device, InvitedUser, NewUser, User } from '@clinic-photos/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { z } from 'zod';
import { useEngine } from '@/engine';

const REFRESH_MS = 3000;

function useList<Item>(path: string, itemSchema: z.ZodType<Item>): UseQueryResult<Item[]> {
  const { server } = useEngine();
  return useQuery({
    queryKey: [path],
    queryFn: async () => {
      const pageSchema = z.object({ items: z.array(itemSchema), nextCursor: z.string().nullish() });
      let page = await server.json({ path }, pageSchema);
      const { items } = page;
      while (page.nextCursor) {
        page = await server.json({ path: `${path}?cursor=${encodeURIComponent(page.nextCursor)}` }, pageSchema);
        items.push(...page.items);
      }
      return items;
    },
    refetchInterval: REFRESH_MS,
  });
}

export function useStaff(): UseQueryResult<User[]> {
  return useList('/users', userSchema);
}

export function useDevices(): UseQueryResult<Device[]> {
  return useList('/devices', deviceSchema);
}

export function useInvite(): UseMutationResult<InvitedUser, Error, NewUser> {
  const { server } = useEngine();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => server.json({ method: 'POST', path: '/users', body }, invitedUserSchema),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['/users'] }),
  });
}

export function useInviteRenewal(): UseMutationResult<InvitedUser, Error, User> {
  const { server } = useEngine();
  return useMutation({
    mutationFn: ({ id }) =>
      server.json({ method: 'POST', path: `/users/${id}/reset-password`, body: {} }, invitedUserSchema),
  });
}

export type DeviceDecision = 'approve' | 'revoke';

export function useDeviceDecision(deviceId: string): UseMutationResult<unknown, Error, DeviceDecision> {
  const { server } = useEngine();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (decision) =>
      server.json({ method: 'POST', path: `/devices/${deviceId}/${decision}`, body: {} }, z.unknown()),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['/devices'] }),
  });
}
