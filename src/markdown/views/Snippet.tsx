import {type ReactElement, useEffect, useState} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Text} from 'src/components/labels/Text';
import {fileLines} from 'src/domain/repository/fileRows';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {textStyles} from 'src/theme/type';
import {themedStyles} from 'src/theme/useColors';

import {TokenSpans} from '../code/TokenSpans';
import {sliceTokens} from '../code/colorFile';
import {languageOf} from '../code/colorLines';
import {useFileColors} from '../code/useFileColors';
import type {Permalink} from '../layout/nodes';
import {SHORT_HASH} from '../layout/siteLinks';
import {MAX_CODE_COLUMNS, MAX_SNIPPET_LINES} from '../limits';
import {useCell} from './CellContext';
import {SyncedScrollView} from './SyncedScrollView';

type Props = {permalink: Permalink};
type FileState = string[] | 'loading' | 'failed';

function useFileLines({
  repo,
  ref,
  path,
}: Permalink['place']): [FileState, () => void] {
  const {loadFile} = useCell().options;
  const [state, setState] = useState<FileState>('loading');
  const isLoading = state === 'loading';
  useEffect(() => {
    if (!isLoading) return;
    void Promise.resolve(loadFile?.({repo, ref, path})).then(
      text => setState(fileLines(text ?? '')),
      () => setState('failed'),
    );
  }, [isLoading, loadFile, path, ref, repo]);
  return [state, () => setState('loading')];
}

function Lines({permalink, file}: Props & {file: string[]}): ReactElement {
  const styles = useStyles();
  const {href, place, lines} = permalink;
  const last = Math.min(lines.last, lines.first + MAX_SNIPPET_LINES - 1);
  const colored = useFileColors(file, languageOf(place.path), last);
  const shown = file.slice(lines.first - 1, last);
  return (
    <SyncedScrollView id={href}>
      <View style={styles.lines}>
        <Text variant="code" color="secondary" style={styles.numbers}>
          {shown.map((_, index) => lines.first + index).join('\n')}
        </Text>
        <Text variant="code">
          {shown.map((text, index) => [
            index > 0 && '\n',
            <TokenSpans
              key={index}
              tokens={sliceTokens(
                colored[lines.first - 1 + index] ?? [{text}],
                0,
                MAX_CODE_COLUMNS,
              )}
            />,
          ])}
        </Text>
      </View>
    </SyncedScrollView>
  );
}

function Body({permalink}: Props): ReactElement {
  const styles = useStyles();
  const [file, retry] = useFileLines(permalink.place);
  if (Array.isArray(file) && file.length >= permalink.lines.first)
    return <Lines permalink={permalink} file={file} />;
  if (file === 'failed') {
    const label = 'Could not load these lines. Tap to retry';
    return (
      <Touchable label={label} onPress={retry} style={styles.target}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      </Touchable>
    );
  }
  return (
    <Text variant="caption" color="secondary" style={styles.note}>
      {file === 'loading' ? 'Loading…' : 'These lines are not available.'}
    </Text>
  );
}

/** The lines of code that a permalink names, under a link to their file. */
export function Snippet({permalink}: Props): ReactElement {
  const styles = useStyles();
  const {openHref, options} = useCell();
  const {fontScale} = useWindowDimensions();
  const {href, place, lines} = permalink;
  const count = lines.last - lines.first + 1;
  const isHere = place.repo.toLowerCase() === options.repository.toLowerCase();
  const name = isHere ? place.path : `${place.repo}/${place.path}`;
  const range =
    count > 1 ? `Lines ${lines.first} to ${lines.last}` : `Line ${lines.first}`;
  const cut =
    count > MAX_SNIPPET_LINES ? `, first ${MAX_SNIPPET_LINES} shown` : '';
  const detail = `${range} in ${place.ref.slice(0, SHORT_HASH)}${cut}`;
  // Room is kept for the lines, so that nothing moves when they arrive.
  const minHeight =
    Math.min(count, MAX_SNIPPET_LINES) * textStyles.code.lineHeight * fontScale;
  return (
    <View style={styles.frame}>
      <Touchable
        role="link"
        label={`${name}, ${detail}`}
        onPress={() => openHref(href)}
        style={styles.target}>
        <Text variant="label" color="accentInk">
          {name}
        </Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </Touchable>
      <View style={styles.body}>
        <View style={{minHeight}}>
          <Body key={href} permalink={permalink} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.border,
  },
  target: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  body: {paddingVertical: 8, backgroundColor: colors.code},
  lines: {flexDirection: 'row', gap: 12, paddingHorizontal: 12},
  numbers: {textAlign: 'right', userSelect: 'none'},
  note: {paddingHorizontal: 12},
}));
