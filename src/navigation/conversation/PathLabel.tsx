import type {ReactElement} from 'react';

import {ShortenedText} from 'src/components/labels/ShortenedText';
import type {ColorName} from 'src/theme/colors';

type Props = {path: string; lines: string; color?: ColorName};

/** A place in a file. Its folders are cut short, never its name or lines. */
export function PathLabel({
  path,
  lines,
  color = 'accentInk',
}: Props): ReactElement {
  const slash = Math.max(path.lastIndexOf('/'), 0);
  return (
    <ShortenedText
      variant="code"
      color={color}
      start={path.slice(0, slash)}
      end={path.slice(slash) + (lines && `, ${lines}`)}
    />
  );
}
