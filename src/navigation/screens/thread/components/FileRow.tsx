import {capitalize} from 'es-toolkit/string';
import type {ReactElement} from 'react';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {Octicon, type OcticonName} from 'src/components/labels/Icon';
import {LineCounts} from 'src/components/labels/LineCounts';
import {type FileChange, fileName} from 'src/domain/files/fileChange';
import {counted} from 'src/domain/wording';
import type {ColorName} from 'src/theme/colors';

const LOOKS = new Map<string, [OcticonName, ColorName]>([
  ['added', ['diff-added', 'open']],
  ['removed', ['diff-removed', 'danger']],
  ['renamed', ['diff-renamed', 'secondary']],
  ['copied', ['diff-renamed', 'secondary']],
]);

type Props = {file: FileChange; threads: number; onPress: () => void};

export function FileRow({file, threads, onPress}: Props): ReactElement {
  const [icon, color] = LOOKS.get(file.status) ?? ['diff-modified', 'warning'];
  const name = fileName(file.path);
  const folder = file.path.slice(0, -name.length);
  const detail = [
    capitalize(file.status),
    folder,
    threads && counted(threads, 'thread'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <MenuRow
      label={name}
      aria-label={`${file.path}, ${file.status}, ${counted(file.additions, 'addition')}, ${counted(file.deletions, 'deletion')}`}
      detail={detail}
      icon={<Octicon name={icon} color={color} size={18} />}
      trailing={<LineCounts file={file} />}
      onPress={onPress}
    />
  );
}
