import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {Text} from 'src/components/labels/Text';
import {GUTTER} from 'src/theme/metrics';

export type ConfirmOptions = {
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
};

export function Confirmation({
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: ConfirmOptions & {
  onCancel: () => void;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.body}>
      <Text variant="small" color="secondary">
        {message}
      </Text>
      {children}
      <Button
        kind={isDestructive ? 'danger' : 'filled'}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <Button kind="outline" label="Cancel" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: {gap: GUTTER, paddingHorizontal: GUTTER},
});
