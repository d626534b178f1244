import { evidenceSummarySchema, mrnSchema } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Form, FormTextField, useSubmit } from '@/components/form';
import { INPUT_KINDS } from '@/components/input-kinds';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useEngine } from '@/engine';
import { describeSize, ExportForm } from './ExportForm';

const searchSchema = z.object({ mrn: mrnSchema });

export function AdminExportScreen(): ReactElement {
  const { server } = useEngine();
  const search = useMutation({
    mutationFn: (mrn: string) => server.json({ path: `/evidence?mrn=${mrn}` }, evidenceSummarySchema),
  });
  const form = useForm({ resolver: zodResolver(searchSchema), defaultValues: { mrn: '' } });
  const submit = useSubmit(form, ({ mrn }) => search.mutateAsync(mrn));
  const found = search.data;

  return (
    <Screen scroll width="form" className="gap-4 px-5 pb-8 pt-4">
      <Text variant="subhead" color="secondary" className="px-1">
        A signed ZIP of one patient’s whole record, with deleted files too. It is encrypted, and only the clinic’s
        doctors are shown its passphrase.
      </Text>
      {found ? (
        <>
          <Card>
            <ListRow
              title={`MRN ${found.mrn}`}
              subtitle={describeSize(found)}
              trailing={<Button label="Change" variant="plain" size="small" onPress={search.reset} />}
            />
          </Card>
          <ExportForm summary={found} afterwards="A doctor finds its passphrase in the patient’s chart." />
        </>
      ) : (
        <Form form={form} onSubmit={submit} submitLabel="Find record">
          <FormTextField control={form.control} name="mrn" label="MRN" autoFocus {...INPUT_KINDS.code} />
        </Form>
      )}
    </Screen>
  );
}
