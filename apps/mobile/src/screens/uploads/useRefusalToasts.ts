import { useEffect } from 'react';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';

/** A change looks done once it is queued, so whoever made it is told as soon as it turns out not to be. */
export function useRefusalToasts(userId: string): void {
  const { status } = useEngine();
  useEffect(
    () =>
      status.subscribe(({ outbox }, earlier) => {
        const refused = outbox.find(
          (item) =>
            item.state === 'failed' &&
            item.totalBytes === 0 &&
            item.authorId === userId &&
            !earlier.outbox.some(({ id, state }) => id === item.id && state === 'failed'),
        );
        if (refused) toast(`“${refused.label}” did not go through. See Uploads.`, 'error');
      }),
    [status, userId],
  );
}
