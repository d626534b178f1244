import type { Engine, OutboxItem } from '@clinic-photos/sync';
import { confirm } from '@/components/confirm';
import { errorMessage } from '@/components/error-message';
import { toast } from '@/components/toast';

const showFailure = (error: unknown): void => toast(errorMessage(error), 'error');

/** With no item, everything that has failed. */
export function retry(engine: Engine, item?: OutboxItem): Promise<void> {
  return engine.retry(item?.id).catch(showFailure);
}

export async function offerDiscard(engine: Engine, item: OutboxItem, owner: string | null): Promise<void> {
  const confirmed = await confirm({
    title: `Discard this ${item.label.replace(/:.*/, '').toLowerCase()}?`,
    message: `${owner ? `It is for ${owner}. ` : ''}It is only on this device, and will be gone for good. No photo is removed.`,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    destructive: true,
  });
  if (confirmed) await engine.discard(item.id).catch(showFailure);
}
