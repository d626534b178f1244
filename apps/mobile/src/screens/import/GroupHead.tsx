import { BUILT_IN_SHOT_LISTS, describeVisit, calendarDateOf, folderOf, PHASES } from '@clinic-photos/domain';
import type { Patient, Side } from '@clinic-photos/domain';
import type { RecordReader } from '@clinic-photos/sync';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { PatientPicker } from '@/components/chart/PatientPicker';
import { DateField } from '@/components/DateField';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useEngine } from '@/engine';
import { today } from '@/format/dates';
import { PHASE_NAMES, SIDE_NAMES } from '@/format/media';
import { formatCount } from '@/format/numbers';
import { useClinicLists } from '@/hooks/useDirectory';
import { ChoiceField } from '../refile/ChoiceField';
import { episodeChoice } from '../refile/choices';
import type { Batch } from './batch';
import { type Filing, type Group, listFits, NEW_EPISODE, photosOf, type Plan } from './plan';
import { describeDate } from './Tiles';

const PHASE_OPTIONS = PHASES.map((value) => ({ value, label: PHASE_NAMES[value] }));
const SIDE_OPTIONS = Object.entries({ '': 'None', ...SIDE_NAMES }).map(([value, label]) => ({ value, label }));
/** These lists' views mean little without a site. */
const SITED_LISTS = ['lesion', 'wound'];

interface PlanProps {
  plan: Plan;
  change: (choices: Partial<Group>) => void;
}

function Cell({ children }: { children: ReactNode }): ReactElement {
  return <View className="min-w-[272px] flex-1">{children}</View>;
}

/** Patients whose MRN is in the files' folder or their DICOM header. They are offered, and never chosen. */
function patientsNamed({ items: [first] }: Group, records: RecordReader): Patient[] {
  if (!first) return [];
  const stated = first.findings.kind === 'dicom' ? first.findings.summary.patientId : null;
  const words = [stated ?? '', ...folderOf(first.path).split(/[^A-Za-z0-9-]+/)].filter(Boolean);
  return [...new Set(words.flatMap((word) => records.findByMrn(word) ?? []))];
}

function EpisodeFields({ plan, filing, change }: PlanProps & { filing: Filing }): ReactElement {
  const { group, problems, wanted } = plan;
  const { episode, episodes, isNewEpisode, phase } = filing;
  const instant = wanted[0]?.date?.instant;
  return (
    <>
      <Cell>
        <ChoiceField
          label="Episode"
          options={[...episodes.map(episodeChoice), { value: NEW_EPISODE, label: 'New episode' }]}
          value={isNewEpisode ? NEW_EPISODE : episode.id}
          onChange={(episodeId) => change({ episodeId })}
        />
      </Cell>
      {isNewEpisode && (
        <>
          <Cell>
            <TextField
              label="Episode title"
              value={episode.title}
              onChangeText={(title) => change({ title, episodeId: NEW_EPISODE })}
              error={problems.title}
              autoComplete="off"
              selectTextOnFocus
            />
          </Cell>
          <Cell>
            <DateField
              label="Procedure date"
              value={group.procedureDate ?? ''}
              onChange={(procedureDate) => change({ procedureDate, episodeId: NEW_EPISODE })}
              error={problems.procedureDate}
              hint={group.procedureDate ? undefined : 'Leave it empty if there was none.'}
            />
          </Cell>
        </>
      )}
      <Cell>
        <Field
          label="Phase"
          hint={instant && !problems.procedureDate ? describeVisit(episode, calendarDateOf(instant), phase) : ''}
        >
          <SegmentedControl
            label="Phase"
            options={PHASE_OPTIONS}
            value={phase}
            onChange={(chosen) => change({ phase: chosen })}
          />
        </Field>
      </Cell>
    </>
  );
}

function ListField({ plan: { list, entries }, change }: PlanProps): ReactElement {
  const lists = [...useClinicLists().filter(({ retired }) => !retired), ...BUILT_IN_SHOT_LISTS];
  const options = lists.map(({ id, name, views }) => ({
    value: id,
    label: name,
    detail: formatCount(views.length, 'view'),
  }));
  const photos = photosOf(entries).length;
  const misfit =
    list &&
    !listFits(list, photos) &&
    `${formatCount(photos, 'photo')} for ${formatCount(list.views.length, 'view')}: check each label.`;
  return (
    <Cell>
      <ChoiceField
        label="Shot list"
        options={[{ value: '', label: 'None' }, ...options]}
        value={list?.id ?? ''}
        onChange={(listId) => change({ listId })}
        hint={misfit || (list ? 'Its views go to the photos in order.' : 'A list gives each photo its view.')}
      />
    </Cell>
  );
}

function SiteFields({ plan, filing: { site }, change }: PlanProps & { filing: Filing }): ReactElement {
  const { bodySite, side } = site;
  return (
    <>
      <Cell>
        <TextField
          label="Body site"
          value={bodySite ?? ''}
          onChangeText={(typed) => change({ site: { bodySite: typed, side } })}
          error={plan.problems.bodySite}
          autoComplete="off"
        />
      </Cell>
      <Cell>
        <Field label="Side">
          <SegmentedControl
            label="Side"
            options={SIDE_OPTIONS}
            value={side ?? ''}
            onChange={(chosen) => change({ site: { bodySite, side: (chosen || null) as Side | null } })}
          />
        </Field>
      </Cell>
    </>
  );
}

function dayHint({ undated, wanted }: Plan): string {
  const [first] = undated;
  const which = undated.length === wanted.length ? '' : `For ${formatCount(undated.length, 'file')}. `;
  if (!first) return 'For every file of this group. Each keeps its time of day.';
  const stated = first.item.findings.date;
  return `${which}${stated ? 'The date in the file cannot be right.' : 'The file does not say.'}`;
}

interface GroupHeadProps {
  batch: Batch;
  plan: Plan;
  earlier: Group | undefined;
  /** Whether what is missing shows as an error. */
  insists: boolean;
}

/** A group's date, patient and filing, above its thumbnails. */
export function GroupHead({ batch, plan, earlier, insists }: GroupHeadProps): ReactElement {
  const { records } = useEngine();
  const { group, entries, wanted, undated, filing, problems, list, patient } = plan;
  const [siteAsked, setSiteAsked] = useState(false);
  const change = (choices: Partial<Group>): void => batch.change(group, choices);
  const first = wanted[0] ?? entries[0];
  const noun = entries.every(({ item }) => item.findings.kind === 'photo') ? 'photo' : 'file';
  const twins = entries.filter(({ twin }) => twin).length;
  const mismatch = wanted.find((entry) => entry.mismatch)?.mismatch;
  const doubted = wanted.find(({ doubt }) => doubt);
  const isOpen = wanted.length > 0;
  const asksDay = isOpen && (undated.length > 0 || group.day !== undefined);
  const showsSite =
    siteAsked || !!(group.site ?? filing?.site.bodySite ?? filing?.site.side) || SITED_LISTS.includes(list?.id ?? '');
  const plain = { variant: 'plain', size: 'small', className: '!px-2' } as const;

  return (
    <View testID="import-group" className="mt-4 rounded-t-card bg-surface px-4 pt-2">
      <View className="flex-row flex-wrap items-center pb-2">
        <Text variant="headline" heading className="grow py-2 pr-2">
          {`${describeDate(first ?? { date: null })} · ${formatCount(entries.length, noun)}`}
        </Text>
        {isOpen && !asksDay && <Button {...plain} label="Change date" onPress={() => change({ day: '' })} />}
        {isOpen && filing && !showsSite && <Button {...plain} label="Add site" onPress={() => setSiteAsked(true)} />}
        {earlier && <Button {...plain} label="Join above" onPress={() => batch.join(earlier, group)} />}
      </View>
      {twins > 0 && (
        <Notice
          className="mb-3"
          message={`${formatCount(twins, noun)} ${twins === 1 ? 'was' : 'were'} in this chart before, and will be skipped.`}
        />
      )}
      {!!mismatch && (
        <Notice
          tone="warning"
          className="mb-3"
          message={`This may not be ${patient?.fullName}. The DICOM file has ${mismatch}.`}
        />
      )}
      {doubted && (
        <Notice
          tone="warning"
          className="mb-3"
          message={`The date ${describeDate(doubted)} ${doubted.doubt}. Enter the true one.`}
        />
      )}
      <View className="flex-row flex-wrap gap-x-3">
        <Cell>
          <PatientPicker
            label="Patient"
            patientId={group.patientId}
            onChange={(patientId) => batch.choosePatient(group, patientId)}
            suggestions={group.patientId ? [] : patientsNamed(group, records)}
            error={insists && isOpen ? problems.patient : undefined}
          />
        </Cell>
        {asksDay && (
          <Cell>
            <DateField
              label="Date taken or written"
              value={group.day ?? ''}
              onChange={(day) => change({ day })}
              max={today()}
              hint={dayHint(plan)}
              error={insists || group.day ? problems.day : undefined}
            />
          </Cell>
        )}
        {isOpen && filing && <EpisodeFields plan={plan} filing={filing} change={change} />}
        {isOpen && filing && photosOf(entries).length > 0 && <ListField plan={plan} change={change} />}
        {isOpen && filing && showsSite && <SiteFields plan={plan} filing={filing} change={change} />}
      </View>
    </View>
  );
}
