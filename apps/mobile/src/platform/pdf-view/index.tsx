import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import { useLocked } from '@/engine/lock';
import { reportingFullStorage } from '../storage-full';
import { DAMAGED_PDF } from './types';
import type { PdfViewProps } from './types';

const FIT_WIDTH = 0;
const MAX_PINCH = 5;
// Both systems report it in these words only.
const NEEDS_PASSWORD = /Password required/;

/** Its plain file must not lie on a locked phone. */
export function PdfView(props: PdfViewProps): ReactElement | null {
  return useLocked() ? null : <PlainPdf {...props} />;
}

function PlainPdf({ bytes, password, zoom, onPage, onNeedsPassword, onError }: PdfViewProps): ReactElement | null {
  const [source, setSource] = useState<{ uri: string } | null>(null);
  const reportError = useEffectEvent(onError);

  // The library reads only from a plain file. It lasts as long as the view, and the sweep at launch covers a crash.
  useEffect(() => {
    const folder = new Directory(Paths.cache, 'shown');
    const file = new File(folder, `${randomUUID()}.pdf`);
    reportingFullStorage(() => {
      folder.create({ idempotent: true });
      file.write(bytes);
    }).then(
      () => setSource({ uri: file.uri }),
      (error: unknown) => reportError(error),
    );
    return () => {
      if (file.exists) file.delete();
    };
  }, [bytes]);

  if (!source) return null;
  return (
    <Pdf
      source={source}
      password={password}
      scale={zoom}
      maxScale={MAX_PINCH}
      fitPolicy={FIT_WIDTH}
      // Copied text would leave the app's protection with no entry in the audit log.
      enableTextSelection={false}
      style={{ flex: 1, backgroundColor: 'black' }}
      onLoadComplete={(pageCount) => onPage(1, pageCount)}
      onPageChanged={onPage}
      onError={(cause) => (NEEDS_PASSWORD.test(String(cause)) ? onNeedsPassword() : onError(new Error(DAMAGED_PDF)))}
    />
  );
}
