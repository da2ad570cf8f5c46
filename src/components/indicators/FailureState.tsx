import type {ReactElement} from 'react';

import {Button} from 'src/components/buttons/Button';
import {OpenOnGitHubButton} from 'src/components/buttons/OpenOnGitHubButton';
import type {IconName} from 'src/components/labels/Icon';
import {openOutside} from 'src/device/browser';
import type {Failure, FailureKind} from 'src/domain/failure';

import {EmptyState} from './EmptyState';

const PICTURES: Partial<Record<FailureKind, IconName>> = {
  unreachable: 'cloud-offline-outline',
  timeout: 'hourglass-outline',
  rateLimit: 'time-outline',
  forbidden: 'lock-closed-outline',
  notFound: 'help-circle-outline',
};

type Props = {
  failure: Failure;
  onRetry: () => void;
  /** GitHub's page for what was asked for, offered if the app cannot find it. */
  pageUrl?: string;
};

export function FailureState({failure, onRetry, pageUrl}: Props): ReactElement {
  const {kind, message, helpUrl} = failure;
  return (
    <EmptyState
      picture={PICTURES[kind] ?? 'alert-circle-outline'}
      title={message}>
      <Button compact label="Retry" onPress={() => onRetry()} />
      {!!helpUrl && (
        <Button
          compact
          kind="outline"
          label="Authorise on GitHub"
          onPress={() => void openOutside(helpUrl)}
        />
      )}
      {kind === 'notFound' && !!pageUrl && <OpenOnGitHubButton url={pageUrl} />}
    </EmptyState>
  );
}
