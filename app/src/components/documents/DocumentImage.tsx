import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { useMemo, type ReactNode } from 'react';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/use-palette';
import { useDocumentFile } from './use-document';

/** Shows an uploaded photo. It is never written to the image cache on disk. */
export function DocumentImage({
  id,
  label,
  height,
}: {
  id: string;
  label: string;
  height: number;
}): ReactNode {
  const styles = useStyles();
  const query = useDocumentFile(id, label);
  const file = query.data;
  const uri = useMemo(
    () => file && `data:${file.mimeType};base64,${fromByteArray(new Uint8Array(file.content))}`,
    [file],
  );
  if (!uri) return <QueryFallback query={query} skeletonHeights={[height]} />;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      contentFit="contain"
      cachePolicy="none"
      style={[styles.image, { height }]}
    />
  );
}

const useStyles = createStyles((palette) => ({
  image: { width: '100%', borderRadius: RADII.card, backgroundColor: palette.inset },
}));
