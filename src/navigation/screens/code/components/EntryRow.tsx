import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {Octicon} from 'src/components/labels/Icon';
import type {CodeLocation, FolderEntry} from 'src/domain/repository/contents';

const LOOKS = {
  folder: {icon: 'file-directory-fill', color: 'accent', hint: 'Folder'},
  file: {icon: 'file', color: 'secondary', hint: 'File'},
  symlink: {icon: 'file-symlink-file', color: 'secondary', hint: 'Link'},
  submodule: {icon: 'file-submodule', color: 'accent', hint: 'Submodule'},
} as const;

type Props = {entry: FolderEntry; folder: CodeLocation};

export function EntryRow({entry, folder}: Props): ReactElement {
  const navigation = useNavigation();
  const {kind, name, path, size} = entry;
  const {icon, color, hint} = LOOKS[kind];
  return (
    <MenuRow
      label={name}
      accessibilityHint={hint}
      icon={<Octicon name={icon} size={20} color={color} />}
      onPress={() =>
        navigation.dispatch(StackActions.push('Code', {...folder, path, size}))
      }
    />
  );
}
