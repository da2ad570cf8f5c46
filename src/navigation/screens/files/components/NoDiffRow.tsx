import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {type FileChange, whyNoDiff} from 'src/domain/files/fileChange';

export function NoDiffRow({file}: {file: FileChange}): ReactElement {
  return (
    <Text variant="small" color="secondary" style={styles.reason}>
      {whyNoDiff(file)}
    </Text>
  );
}

const styles = StyleSheet.create({reason: {padding: 12}});
