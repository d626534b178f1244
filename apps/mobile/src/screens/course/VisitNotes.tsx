import { visitNoteTextSchema } from '@clinic-photos/domain';
import type { Episode, VisitNote } from '@clinic-photos/domain';
import type { Chart } from '@clinic-photos/sync';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { EpisodeGate } from '@/components/chart/EpisodeGate';
import { FormTextField, useSubmit } from '@/components/form';
import { FormScreen } from '@/components/FormScreen';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useCan, useEngine } from '@/engine';
import { formatDate } from '@/format/dates';
import { useStaffName } from '@/hooks/useDirectory';
import type { ScreenProps } from '@/navigation/routes';

export function notesOfVisit({ records }: Chart, episodeId: string, date: string): VisitNote[] {
  return records.visitNote.filter((note) => note.episodeId === episodeId && note.date === date && note.text !== '');
}

export function NoteCard({ note }: { note: VisitNote }): ReactElement {
  const { navigate } = useNavigation();
  const { id: noteId, patientId, episodeId, date, text, edits = [] } = note;
  const lastEdit = edits.filter(({ to }) => 'text' in to).at(-1);
  const author = useStaffName(lastEdit?.by ?? note.createdBy);
  return (
    <View testID="visit-note" className="flex-row rounded-card bg-page py-2 pl-3">
      <View className="flex-1 justify-center gap-0.5 pr-3">
        <Text variant="subhead" selectable>
          {text}
        </Text>
        <Text
          variant="caption"
          color="secondary"
        >{`${lastEdit ? 'Edited by ' : ''}${author} · visit of ${formatDate(date)}`}</Text>
      </View>
      {useCan('writeCharts') && (
        <IconButton
          icon="create-outline"
          label="Edit the note"
          onPress={() => navigate('VisitNote', { patientId, episodeId, date, noteId })}
        />
      )}
    </View>
  );
}

export function VisitNotes({ chart, episode, date }: { chart: Chart; episode: Episode; date: string }): ReactElement {
  const { navigate } = useNavigation();
  const notes = notesOfVisit(chart, episode.id, date);
  const add = (): void => navigate('VisitNote', { patientId: chart.id, episodeId: episode.id, date });
  return (
    <View className="gap-1.5 px-4">
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
      {useCan('writeCharts') && notes.length === 0 && (
        <Button
          label={`Add a note for ${formatDate(date)}`}
          icon="add"
          variant="plain"
          size="small"
          className="-ml-4 self-start"
          onPress={add}
        />
      )}
    </View>
  );
}

const noteSchema = z.object({ text: visitNoteTextSchema });

function NoteForm({
  episode,
  date,
  note,
}: {
  episode: Episode;
  date: string;
  note: VisitNote | undefined;
}): ReactElement {
  const { write } = useEngine();
  const navigation = useNavigation();
  const [opened] = useState(note);
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { text: opened?.text ?? '' } });
  const submit = useSubmit(form, async ({ text }) => {
    if (opened && text !== opened.text) await write.run('editVisitNote', { text }, opened);
    if (!opened && text) await write.run('createVisitNote', { episodeId: episode.id, date, text }, episode);
    navigation.goBack();
  });
  return (
    <FormScreen form={form} onSubmit={submit} submitLabel="Save">
      <FormTextField
        control={form.control}
        name="text"
        label="Note"
        hint={`${episode.title}, visit of ${formatDate(date)}`}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}

export function VisitNoteScreen({ route: { params } }: ScreenProps<'VisitNote'>): ReactElement {
  return (
    <EpisodeGate patientId={params.patientId} episodeId={params.episodeId}>
      {(chart, _patient, episode) => (
        <NoteForm
          episode={episode}
          date={params.date}
          note={chart.records.visitNote.find(({ id }) => id === params.noteId)}
        />
      )}
    </EpisodeGate>
  );
}
