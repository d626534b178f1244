import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { errorMessage } from '@/components/error-message';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

interface ExportSheetProps {
  title: string;
  onExport: () => Promise<void>;
  onClose: () => void;
  /** The choices. */
  children: ReactNode;
}

/** Stays open, with the reason, if the export fails. */
export function ExportSheet({ title, onExport, onClose, children }: ExportSheetProps): ReactElement {
  const saving = useMutation({ mutationFn: onExport, onSuccess: onClose });
  return (
    <Sheet visible title={title} onClose={onClose}>
      <View className="gap-3 px-4 pb-1">
        <Text variant="subhead" color="secondary">
          The copy is not encrypted, and the audit log will record that you exported it.
        </Text>
        {children}
        {saving.error && <Notice tone="danger" message={errorMessage(saving.error)} />}
        <Button label="Export" icon="share-outline" loading={saving.isPending} onPress={() => saving.mutate()} />
      </View>
    </Sheet>
  );
}

export function ExportHint({ children }: { children: string }): ReactElement {
  return (
    <Text variant="footnote" color="secondary" className="min-h-9">
      {children}
    </Text>
  );
}
