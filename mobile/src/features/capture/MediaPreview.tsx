import type { CaptureJob } from '@dayfern/core/domain/captureJob';
import { useEffect, useState, type ReactNode } from 'react';
import { useRuntime } from '../../store/runtime';
import { ImagePreview } from './ImagePreview';
import { RecordingPreview } from './RecordingPreview';

/** The job's image or recording. Renders nothing for a job with no file. */
export function MediaPreview({ job: { kind, localFileUri } }: { job: CaptureJob }): ReactNode {
  const { captureFiles } = useRuntime().services;
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    if (localFileUri === null) return;
    captureFiles
      .getFileUri(localFileUri)
      .then(setUri)
      .catch((error: unknown) => console.warn(`Failed to preview "${localFileUri}"`, error));
  }, [captureFiles, localFileUri]);

  if (uri === undefined) return null;
  return kind === 'image' ? <ImagePreview uri={uri} /> : <RecordingPreview uri={uri} />;
}
