import { deliveriesSchema } from '@clinic-photos/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Fact } from '@/components/chart/Fact';
import { useEngine } from '@/engine';
import { describeDeliveries } from './wording';

const REFRESH_MS = 3000;

/** Asked of the server while the details are open, so that no device has to hold it. Absent offline. */
export function DeliveredTo({ mediaId }: { mediaId: string }): ReactElement | null {
  const { server } = useEngine();
  const path = `/media/${mediaId}/deliveries`;
  const { data } = useQuery({
    queryKey: [path],
    queryFn: () => server.json({ path }, deliveriesSchema),
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  return data?.items.length ? <Fact label="Delivered to" value={describeDeliveries(data)} testID="deliveries" /> : null;
}
