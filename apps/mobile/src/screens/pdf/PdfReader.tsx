import type { Media } from '@clinic-photos/domain';
import type { Bytes } from '@clinic-photos/sync';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useViewLog } from '@/hooks/useViewLog';
import { PdfView } from '@/platform/pdf-view';
import { PasswordPrompt } from './PasswordPrompt';

const ZOOM = { least: 0.5, most: 3, step: 0.5 };

interface PdfReaderProps {
  media: Media;
  bytes: Bytes;
  onError: (error: unknown) => void;
}

export function PdfReader({ media, bytes, onError }: PdfReaderProps): ReactElement {
  const [attempt, setAttempt] = useState({ password: '', refused: false });
  const [place, setPlace] = useState<string | null>(null);
  const [zoom, setZoom] = useState(1);
  useViewLog({ targetType: 'media', targetId: media.id, patientId: media.patientId }, place !== null);

  if (attempt.refused) {
    return (
      <PasswordPrompt
        wasWrong={attempt.password !== ''}
        onSubmit={(password) => setAttempt({ password, refused: false })}
      />
    );
  }
  const zoomTo = (wanted: number): void => setZoom(Math.min(ZOOM.most, Math.max(ZOOM.least, wanted)));
  return (
    <>
      <PdfView
        bytes={bytes}
        password={attempt.password}
        zoom={zoom}
        onPage={(page, pageCount) => setPlace(`Page ${page} of ${pageCount}`)}
        onNeedsPassword={() => setAttempt({ ...attempt, refused: true })}
        onError={onError}
      />
      <View className="flex-row items-center justify-center gap-2">
        <IconButton icon="remove" label="Zoom out" onPress={() => zoomTo(zoom - ZOOM.step)} />
        <Text variant="subhead" aria-live="polite" className="min-w-28 text-center">
          {place ?? 'Opening…'}
        </Text>
        <IconButton icon="add" label="Zoom in" onPress={() => zoomTo(zoom + ZOOM.step)} />
      </View>
    </>
  );
}
