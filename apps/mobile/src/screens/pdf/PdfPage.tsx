import type { Media } from '@clinic-photos/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { useEngine } from '@/engine';
import { useColors } from '@/theme';
import { PdfReader } from './PdfReader';

export function PdfPage({ media }: { media: Media }): ReactElement {
  const { files } = useEngine();
  const colors = useColors();
  const [problem, setProblem] = useState<unknown>(null);
  const {
    data: bytes,
    error,
    refetch,
  } = useQuery({
    queryKey: ['document', media.id],
    queryFn: () => files.read(media, 'content'),
    // Looks again when the file reaches the server, and never once it is here.
    enabled: ({ state }) => state.data === undefined || (state.data === null && media.uploadState === 'stored'),
    gcTime: 0,
  });

  function tryAgain(): void {
    setProblem(null);
    if (!bytes) void refetch();
  }

  if (error ?? problem) return <ErrorState title="The PDF did not open" error={error ?? problem} onRetry={tryAgain} />;
  if (bytes === undefined)
    return <ActivityIndicator color={colors.secondary} aria-label="Loading" className="flex-1" />;
  if (bytes === null) {
    return (
      <EmptyState
        icon="document-text-outline"
        title="Not here yet"
        message="The file has not reached the server yet."
      />
    );
  }
  return <PdfReader media={media} bytes={bytes} onError={setProblem} />;
}
