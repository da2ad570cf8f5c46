import type {ReactElement} from 'react';

import type {FileChange} from 'src/domain/files/fileChange';

import {Text} from './Text';

export function LineCounts({file}: {file: FileChange}): ReactElement {
  return (
    <Text variant="small" color="open">
      +{file.additions}{' '}
      <Text variant="small" color="danger">
        −{file.deletions}
      </Text>
    </Text>
  );
}
