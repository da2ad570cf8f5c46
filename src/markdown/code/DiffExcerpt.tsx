import {type ReactElement, useMemo, useState} from 'react';
import {View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {type DiffLine, digitsOf} from 'src/domain/files/diff';
import {withoutSharedIndent} from 'src/domain/thread/excerpt';
import {counted} from 'src/domain/wording';
import {themedStyles} from 'src/theme/useColors';

import {DiffLineRow} from './DiffLineRow';
import {languageOf} from './colorLines';

// It is one row of a list, so a long one is drawn in steps.
const FIRST_LINES = 24;
const MORE_LINES = 100;

type Props = {lines: DiffLine[]; path: string; label: string};

/** Some lines of a diff, in a box. */
export function DiffExcerpt({lines, path, label}: Props): ReactElement {
  const styles = useStyles();
  const [limit, setLimit] = useState(FIRST_LINES);
  const more = Math.min(lines.length - limit, MORE_LINES);
  const shown = useMemo(
    () => withoutSharedIndent(lines).slice(0, limit),
    [lines, limit],
  );
  const digits = digitsOf(lines);
  return (
    <View role="group" aria-label={label} style={styles.box}>
      {shown.map(line => (
        <DiffLineRow
          key={line.key}
          line={line}
          language={languageOf(path)}
          digits={digits}
        />
      ))}
      {more > 0 && (
        <Button
          compact
          kind="link"
          label={`Show ${counted(more, 'more line')}`}
          onPress={() => setLimit(limit + more)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    overflow: 'hidden',
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
