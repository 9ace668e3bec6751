import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DocumentImage } from '@/components/documents/DocumentImage';

/** A photo large enough to read an ID card. On a phone it scrolls sideways. */
export function EnlargedPhoto({ id, label }: { id: string; label: string }): ReactNode {
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.content}>
      <View style={styles.photo}>
        <DocumentImage id={id} label={label} height={460} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, photo: { flexGrow: 1, width: 620 } });
