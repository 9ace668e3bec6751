import { useCallback, type ReactNode } from 'react';
import type { DownloadedFile } from '@/services/device/device';

const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 480, border: 0 };

export function PdfFrame({ file }: { file: DownloadedFile }): ReactNode {
  const loadFile = useCallback(
    (frame: HTMLIFrameElement) => {
      const objectUrl = URL.createObjectURL(new Blob([file.content], { type: 'application/pdf' }));
      frame.src = objectUrl;
      return (): void => URL.revokeObjectURL(objectUrl);
    },
    [file],
  );
  return <iframe ref={loadFile} title={file.fileName} style={FRAME_STYLE} />;
}
