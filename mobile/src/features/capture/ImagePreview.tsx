import type { CaptureJob } from '@dayfern/core/domain/captureJob';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { useRuntime } from '../../store/runtime';
import { captureJobStrings } from '../../strings/capture';
import { Card } from '../../ui/Card';
import { sizes } from '../../ui/theme';

/** The job's image at full width, scrollable so that it stays readable. Nothing for other kinds. */
export function ImagePreview({ job: { kind, localFileUri } }: { job: CaptureJob }): ReactNode {
  const { captureFiles } = useRuntime().services;
  const [image, setImage] = useState<{ uri: string; aspectRatio: number }>();

  useEffect(() => {
    if (kind !== 'image' || localFileUri === null) return;
    captureFiles
      .getFileUri(localFileUri)
      .then((uri) =>
        Image.getSize(uri, (width, height) => setImage({ uri, aspectRatio: width / height })),
      )
      .catch((error: unknown) => console.warn(`Failed to preview "${localFileUri}"`, error));
  }, [captureFiles, kind, localFileUri]);

  if (!image) return null;
  return (
    <Card isPadded={false} style={styles.card}>
      <ScrollView nestedScrollEnabled tabIndex={0} style={styles.scrollView}>
        <Image
          accessible
          aria-label={captureJobStrings.imagePreview}
          source={{ uri: image.uri }}
          style={[styles.image, { aspectRatio: image.aspectRatio }]}
        />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  scrollView: { maxHeight: 2 * sizes.multilineField },
  image: { width: '100%' },
});
