import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {EmptyState} from 'src/components/indicators/EmptyState';
import {LineCounts} from 'src/components/labels/LineCounts';
import {Text} from 'src/components/labels/Text';
import {openOutside} from 'src/device/browser';
import {type FileChange, whyNoDiff} from 'src/domain/files/fileChange';
import {themedStyles} from 'src/theme/useColors';

type Props = {file: FileChange; pageUrl: string | null};

export function DiffHeading({file, pageUrl}: Props): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.strip}>
        <Text selectable variant="code" color="secondary" style={styles.path}>
          {[file.previousPath, file.path].filter(Boolean).join(' → ')}
        </Text>
        <LineCounts file={file} />
      </View>
      {!file.patch && (
        <EmptyState
          picture="document-outline"
          title="No diff to show"
          subtitle={whyNoDiff(file)}>
          {!!pageUrl && (
            <Button
              compact
              kind="outline"
              label="Open on GitHub"
              onPress={() => void openOutside(pageUrl)}
            />
          )}
        </EmptyState>
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    gap: 12,
    padding: 12,
    backgroundColor: colors.strip,
  },
  path: {flex: 1},
}));
