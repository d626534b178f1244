import type { PasskeyState } from '@clinic-photos/sync';
import { useQuery } from '@tanstack/react-query';
import { errorMessage } from '@/components/error-message';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';

/** Unlocking by face or fingerprint in a phone's browser. `turn` tells the user how it went. */
export function usePasskey(): { state?: PasskeyState; isLoading: boolean; turn: (to: 'on' | 'off') => Promise<void> } {
  const { passkey } = useEngine().session;
  const { data: state, isLoading, refetch } = useQuery({ queryKey: ['passkey'], queryFn: passkey.state });

  async function turn(to: 'on' | 'off'): Promise<void> {
    try {
      await (to === 'on' ? passkey.add() : passkey.remove());
      await refetch();
      toast(`Face or fingerprint unlock is ${to}`);
    } catch (error) {
      toast(errorMessage(error), 'error');
    }
  }
  return { state, isLoading, turn };
}
