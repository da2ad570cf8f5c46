import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {Touchable} from 'src/components/buttons/Touchable';
import {FailureState} from 'src/components/indicators/FailureState';
import {Spinner} from 'src/components/indicators/Spinner';
import {Octicon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import type {Look} from 'src/components/labels/stateLook';
import {useSheetHost} from 'src/contexts/SheetHost';
import {openOutside} from 'src/device/browser';
import {toFailure} from 'src/domain/failure';
import type {CheckAnnotation, CheckFailure} from 'src/domain/thread/checks';
import {lineRangeLabel} from 'src/domain/thread/excerpt';
import {counted} from 'src/domain/wording';
import {useMarkdownOptions} from 'src/hooks/useMarkdownOptions';
import {MarkdownCell} from 'src/markdown/MarkdownCell';
import {markdownCells} from 'src/markdown/cells';
import {useFolds} from 'src/markdown/folds';
import type {MarkdownOptions} from 'src/markdown/options';
import {PathLabel} from 'src/navigation/conversation/PathLabel';
import {useCheckFailureQuery} from 'src/redux/thread/checksApi';
import {GUTTER, TOUCH_TARGET} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

// A sheet is not virtualised, so it shows only the start of a long report.
const MAX_CELLS = 3;
const MAX_ANNOTATIONS = 20;
const MAX_MESSAGE = 2000;

const LEVEL_LOOKS: Record<CheckAnnotation['level'], Look> = {
  failure: {name: 'Failure', icon: 'x-circle', color: 'danger'},
  warning: {name: 'Warning', icon: 'alert', color: 'warning'},
  notice: {name: 'Notice', icon: 'info', color: 'secondary'},
};

function Annotation({
  annotation: {level, place, title, message},
  onLink,
}: {annotation: CheckAnnotation} & Pick<
  MarkdownOptions,
  'onLink'
>): ReactElement {
  const styles = useStyles();
  const {name, icon, color} = LEVEL_LOOKS[level];
  const lines = place ? lineRangeLabel(place.startLine, place.line) : '';
  return (
    <View style={styles.annotation}>
      <View style={styles.line}>
        <Octicon name={icon} size={14} color={color} />
        <Text variant="label" style={styles.words}>
          {title ? `${name}: ${title}` : name}
        </Text>
      </View>
      <Text selectable variant="code">
        {message.length > MAX_MESSAGE
          ? `${message.slice(0, MAX_MESSAGE)}…`
          : message}
      </Text>
      {place && (
        <Touchable
          role="link"
          label={`${place.path}, ${lines}`}
          style={styles.place}
          onPress={() => onLink(place.url)}>
          <PathLabel path={place.path} lines={lines} />
        </Touchable>
      )}
    </View>
  );
}

type Props = {id: string; url: string; repo: string};

function Report({
  id,
  url,
  repo,
  failure,
}: Props & {failure: CheckFailure}): ReactElement {
  const {summary, failedSteps, annotationCount} = failure;
  const sheets = useSheetHost();
  const inThread = useMarkdownOptions({repo, pageUrl: url});
  const options = useMemo(
    (): MarkdownOptions => ({
      ...inThread,
      onLink(link) {
        sheets.close();
        inThread.onLink(link);
      },
    }),
    [inThread, sheets],
  );
  const cells = markdownCells(id, summary, useFolds());
  const annotations = failure.annotations.slice(0, MAX_ANNOTATIONS);
  const leftOut = annotationCount - annotations.length;
  const notes = [
    cells.length > MAX_CELLS && 'The rest of the summary is on GitHub.',
    leftOut > 0 && `${counted(leftOut, 'more annotation')} on GitHub.`,
    !cells.length &&
      !failedSteps.length &&
      !annotationCount &&
      'This check gave no reason. Its log may have one.',
  ].filter(Boolean);
  return (
    <>
      {failedSteps.map((step, index) => (
        <Text key={index} variant="label" color="danger">
          Failed step: {step}
        </Text>
      ))}
      {cells.length > 0 && (
        <View>
          {cells.slice(0, MAX_CELLS).map(cell => (
            <MarkdownCell key={cell.key} cell={cell} options={options} />
          ))}
        </View>
      )}
      {annotations.map((annotation, index) => (
        <Annotation
          key={index}
          annotation={annotation}
          onLink={options.onLink}
        />
      ))}
      {notes.length > 0 && (
        <Text variant="small" color="secondary">
          {notes.join(' ')}
        </Text>
      )}
    </>
  );
}

/** A failed run's step, summary and annotations. */
export function CheckFailureView(props: Props): ReactElement {
  const styles = useStyles();
  const {data, error, isFetching, refetch} = useCheckFailureQuery(props.id);
  return (
    <View style={styles.view}>
      {data ? (
        <Report {...props} failure={data} />
      ) : error && !isFetching ? (
        <FailureState failure={toFailure(error)} onRetry={refetch} />
      ) : (
        <Spinner />
      )}
      <Button
        compact
        kind="link"
        label="Open the log on GitHub"
        onPress={() => void openOutside(props.url)}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  view: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: GUTTER,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  annotation: {padding: 10, borderRadius: 8, backgroundColor: colors.code},
  line: {flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 4},
  words: {flex: 1},
  place: {minHeight: TOUCH_TARGET, justifyContent: 'center', marginBottom: -10},
}));
