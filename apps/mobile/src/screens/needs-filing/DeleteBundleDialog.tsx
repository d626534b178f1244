import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ReasonDialog } from '@/components/ReasonDialog';
import { toast } from '@/components/toast';
import { useEngine } from '@/engine';
import type { Navigation } from '@/navigation/routes';

export function DeleteBundleDialog({ bundleId, onClose }: { bundleId: string; onClose: () => void }): ReactElement {
  const { write } = useEngine();
  const navigation = useNavigation<Navigation>();
  return (
    <ReasonDialog
      title="Delete without filing?"
      message="This leaves Needs filing and enters no chart. The server keeps any photos, and a doctor can bring them back."
      confirmLabel="Delete"
      onClose={onClose}
      onConfirm={async ({ reason }) => {
        await write.deleteBundle(bundleId, reason);
        toast('Deleted');
        navigation.popTo('NeedsFiling');
      }}
    />
  );
}
