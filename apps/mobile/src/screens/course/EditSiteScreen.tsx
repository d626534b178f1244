import { catalogueOf, describeSite, siteDetailsSchema } from '@clinic-photos/domain';
import type { ChartSite, Site } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { ChartGate } from '@/components/chart/ChartGate';
import { EmptyState } from '@/components/EmptyState';
import { FormSegmentedField, FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { useEngine } from '@/engine';
import { formatCount } from '@/format/numbers';
import { changedFields } from '@/hooks/changed-fields';
import type { ScreenProps } from '@/navigation/routes';
import { SIDE_CHOICES, sideFrom } from '../refile/choices';
import { NONE } from '../refile/refile-values';
import { SiteChips } from '../refile/SiteChips';

const formSchema = z.object({ name: siteDetailsSchema.shape.name, side: z.string(), followed: z.string() });
const FOLLOW_UP = [
  { value: 'yes', label: 'Due at each visit' },
  { value: 'no', label: 'No longer' },
];

/** Giving a site another's name and side merges the two. */
function SiteForm({ chart, site }: { chart: Chart; site: ChartSite }): ReactElement {
  const { write, records } = useEngine();
  const navigation = useNavigation();
  const [opened] = useState(site);
  const initial = { name: opened.name, side: opened.side ?? NONE, followed: opened.record?.closed ? 'no' : 'yes' };
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: initial });
  const [name, side] = useWatch({ control: form.control, name: ['name', 'side'] });
  const { sites, shots, siteOf } = catalogueOf(chart);
  const others = sites.filter(({ key }) => key && key !== opened.key);
  const isRenamed = name !== initial.name || side !== initial.side;
  const namesake = isRenamed
    ? others.find(({ key }) => key === siteOf({ bodySite: name, side: sideFrom(side) }).key)
    : undefined;
  const count = formatCount(shots.filter((shot) => shot.site.key === opened.key).length, 'photo');

  async function recordOf(wanted: ChartSite): Promise<Site> {
    if (wanted.record) return wanted.record;
    const id = await write.run('createSite', {
      patientId: chart.id,
      name: wanted.name || undefined,
      side: wanted.side,
    });
    const made = (await records.readChart(chart.id)).records.site.find((each) => each.id === id);
    if (!made) throw new Error('The site could not be saved. Try again.');
    return made;
  }

  const submit = useSubmit(form, async (values) => {
    const before = { name: opened.name, side: opened.side, closed: initial.followed === 'no' };
    const changed = changedFields(before, {
      name: values.name,
      side: sideFrom(values.side),
      closed: values.followed === 'no',
    });
    if (namesake) await write.run('mergeSite', { intoSiteId: (await recordOf(namesake)).id }, await recordOf(opened));
    else if (Object.keys(changed).length > 0) await write.run('editSite', changed, await recordOf(opened));
    navigation.goBack();
  });

  return (
    <FormScreen form={form} onSubmit={submit} submitLabel={namesake ? 'Merge the sites' : 'Save'}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint={`A change corrects its ${count}.`}
        autoComplete="off"
      />
      <FormSegmentedField control={form.control} name="side" label="Side" options={SIDE_CHOICES} />
      <SiteChips
        label="Or merge it into"
        sites={others}
        onChoose={(other) => {
          form.setValue('name', other.name, { shouldDirty: true });
          form.setValue('side', other.side ?? NONE, { shouldDirty: true });
        }}
      />
      {namesake ? (
        <Notice
          tone="warning"
          className="mb-3"
          message={`Its ${count} will join those of ${describeSite(namesake)}.`}
        />
      ) : (
        <FormSegmentedField
          control={form.control}
          name="followed"
          label="Follow-up"
          hint="Stop it for a wound that has healed, or a lesion that was removed."
          options={FOLLOW_UP}
        />
      )}
    </FormScreen>
  );
}

export function EditSiteScreen({ route: { params } }: ScreenProps<'EditSite'>): ReactElement {
  return (
    <View testID="site-form" className="flex-1">
      <ChartGate patientId={params.patientId}>
        {(chart) => {
          const { shotOf, siteOf } = catalogueOf(chart);
          const site = shotOf(params.mediaId)?.site ?? siteOf({ siteId: params.siteId });
          return site.key ? (
            <SiteForm chart={chart} site={site} />
          ) : (
            <EmptyState icon="body-outline" title="Site not found" message="It is not in this patient’s chart." />
          );
        }}
      </ChartGate>
    </View>
  );
}
