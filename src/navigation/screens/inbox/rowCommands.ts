import type {IconName} from 'src/components/labels/Icon';
import type {ClearAction} from 'src/domain/inbox/queue';

export type RowCommand = ClearAction | 'snooze' | 'putBack' | 'browse';

/** Where a notification's row is at the moment. */
export type RowStatus = 'unread' | 'snoozed' | 'cleared';

type CommandDefinition = {
  name: RowCommand;
  label: string;
  icon: IconName;
  detail?: string;
  needsNetwork?: boolean;
  notWhen?: RowStatus;
};

const ROW_COMMANDS: CommandDefinition[] = [
  {
    name: 'putBack',
    label: 'Put back',
    icon: 'arrow-undo-outline',
    detail: 'Keeps it in your inbox until you clear it',
    notWhen: 'unread',
  },
  {name: 'read', label: 'Mark read', icon: 'checkmark', notWhen: 'cleared'},
  {name: 'snooze', label: 'Snooze', icon: 'alarm-outline'},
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

export const commandsFor = (status: RowStatus): CommandDefinition[] =>
  ROW_COMMANDS.filter(({notWhen}) => notWhen !== status);
