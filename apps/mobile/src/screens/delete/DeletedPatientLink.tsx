import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useEngine } from '@/engine';

interface DeletedPatientLinkProps {
  /** As typed. Nothing is drawn unless a deleted patient has exactly this MRN. */
  mrn: string;
  onOpen: (patientId: string) => void;
  className?: string;
}

/** No list shows a deleted patient, so their MRN is the way back to them. */
export function DeletedPatientLink({ mrn, onOpen, className }: DeletedPatientLinkProps): ReactElement | null {
  const { records } = useEngine();
  const holder = useStore(records.directory, () => records.findByMrn(mrn));
  if (!holder?.deleted) return null;
  return (
    <Card className={className}>
      <ListRow
        chevron
        title={holder.fullName}
        subtitle={`Deleted patient · MRN ${holder.mrn}`}
        leading={<IconTile icon="person-remove-outline" tone="warning" />}
        onPress={() => onOpen(holder.id)}
      />
    </Card>
  );
}
