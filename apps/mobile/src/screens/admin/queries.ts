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
    queryFn: async () => (await server.json({ path }, z.object({ items: z.array(itemSchema) }))).items,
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
