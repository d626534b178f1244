import { useQuery } from '@tanstack/react-query';
import { useEngine, useStatus } from '@/engine';

/** The address to give to another device. Someone at the server's own computer uses one that no other device can. */
export function useSharedServerUrl(): { serverUrl: string; phonePage: string | undefined } {
  const { session } = useEngine();
  const ownUrl = useStatus((status) => status.serverUrl) ?? '';
  const lan = useQuery({ queryKey: ['health', ownUrl], queryFn: () => session.health() }).data?.lan;
  return { serverUrl: lan?.url ?? ownUrl, phonePage: lan?.phonePages[0] };
}
