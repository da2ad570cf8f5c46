import type {ReactElement} from 'react';

import {MenuRow} from 'src/components/buttons/MenuRow';
import type {IconName} from 'src/components/labels/Icon';
import type {ClearAction} from 'src/domain/inbox/queue';
import {useIsOnline} from 'src/redux/store/hooks';

export type RowCommand = ClearAction | 'browse';

type Entry = {
  name: RowCommand;
  label: string;
  icon: IconName;
  detail?: string;
  needsNetwork?: boolean;
};

export const ROW_COMMANDS: Entry[] = [
  {name: 'read', label: 'Mark read', icon: 'checkmark'},
  {
    name: 'done',
    label: 'Done',
    icon: 'archive-outline',
    detail: "Also removes it from GitHub's inbox",
  },
  {
    name: 'mute',
    label: 'Mute',
    icon: 'notifications-off-outline',
    detail: 'Clears it until you comment or are mentioned',
    needsNetwork: true,
  },
  {name: 'browse', label: 'Open on GitHub', icon: 'open-outline'},
];

export function RowMenu({
  onChoose,
}: {
  onChoose: (command: RowCommand) => void;
}): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {ROW_COMMANDS.map(({name, needsNetwork, ...look}) => (
        <MenuRow
          key={name}
          {...look}
          disabled={needsNetwork && !isOnline}
          onPress={() => onChoose(name)}
        />
      ))}
    </>
  );
}
