import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {useColors} from 'src/theme/useColors';

export function Spinner(): ReactElement {
  const {accent} = useColors();
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({spinner: {padding: 32}});
