import { bridgeCodeSchema, newBridgeSchema } from '@clinic-photos/domain';
import type { BridgeCode } from '@clinic-photos/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CopyButton } from '@/components/CopyButton';
import { FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useEngine } from '@/engine';
import { formatClockTime } from '@/format/clock-time';
import { useSharedServerUrl } from '@/hooks/useSharedServerUrl';
import type { ScreenProps } from '@/navigation/routes';

function Instructions({ made: { code, expiresAt }, onDone }: { made: BridgeCode; onDone: () => void }): ReactElement {
  const { serverUrl } = useSharedServerUrl();
  const command = `clinic-photos bridge --server ${serverUrl} --state bridge-state --code ${code} --folder photos`;
  return (
    <Screen scroll width="form" className="gap-4 px-5 py-4">
      <Card className="gap-3 p-5">
        <Text testID="bridge-code" selectable variant="title2" className="text-center tracking-wider">
          {code}
        </Text>
        <Text variant="footnote" color="secondary" className="text-center">
          It works once, until {formatClockTime(expiresAt)}, and is not shown again.
        </Text>
      </Card>
      <Text variant="subhead" color="secondary">
        Give this command to whoever looks after the hospital’s computer. They put in the folder’s path, or the PACS’s
        address. An admin then approves the bridge under Devices.
      </Text>
      <Card className="p-4">
        <Text testID="bridge-command" selectable variant="subhead">
          {command}
        </Text>
      </Card>
      <CopyButton text={command} name="command" />
      <Button label="Done" onPress={onDone} />
    </Screen>
  );
}

export function NewBridgeScreen({ navigation }: ScreenProps<'NewBridge'>): ReactElement {
  const { server } = useEngine();
  const { data: made, mutateAsync: create } = useMutation({
    mutationFn: (body: { label: string }) => server.json({ method: 'POST', path: '/bridges', body }, bridgeCodeSchema),
  });
  const form = useForm({ resolver: zodResolver(newBridgeSchema), defaultValues: { label: '' } });
  const submit = useSubmit(form, (body) => create(body));
  useLayoutEffect(() => navigation.setOptions({ headerBackVisible: !made }), [navigation, made]);

  if (made) return <Instructions made={made} onDone={() => navigation.goBack()} />;
  return (
    <FormScreen form={form} onSubmit={submit} submitLabel="Create code">
      <Text variant="subhead" color="secondary" className="px-1 pb-4">
        A bridge is a program on a hospital computer. It copies every patient’s photos and files to a folder, to the
        PACS or to both. Those copies are not encrypted, and this app cannot tell who looks at them.
      </Text>
      <FormTextField
        control={form.control}
        name="label"
        label="Name"
        hint="Where it runs, such as “Plastics shared drive”."
        autoFocus
      />
    </FormScreen>
  );
}
