import type {ReactElement} from 'react';

import {openOutside} from 'src/device/browser';

import {Button} from './Button';

export function OpenOnGitHubButton({url}: {url: string}): ReactElement {
  return (
    <Button
      compact
      kind="outline"
      label="Open on GitHub"
      onPress={() => void openOutside(url)}
    />
  );
}
