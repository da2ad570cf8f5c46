import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useLayoutEffect, useMemo, useRef} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {STILL_ON_TAP} from 'src/components/layout/stillOnTap';
import {type DiffLine, parsePatch, withThreads} from 'src/domain/files/diff';
import {fileName} from 'src/domain/files/fileChange';
import {type Row, reviewThreadRows} from 'src/domain/thread/rows';
import type {Cell} from 'src/markdown/cells';
import {DiffLineRow} from 'src/markdown/code/DiffLineRow';
import {languageOf} from 'src/markdown/code/colorLines';
import {RowContext} from 'src/navigation/conversation/rows/RowContext';
import {RowView} from 'src/navigation/conversation/rows/RowView';
import {useLayout} from 'src/navigation/conversation/useLayout';
import type {ScreenProps} from 'src/navigation/routes';
import {useAccountSelector} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';
import {themedStyles} from 'src/theme/useColors';

import {DiffHeading} from './DiffHeading';

type Item = DiffLine | Row<Cell>;

const keyOf = ({key}: Item): string => key;
const kindOf = ({kind}: Item): string => kind;

export function FileDiffScreen({
  navigation,
  route,
}: ScreenProps<'FileDiff'>): ReactElement {
  const {type, repo, number, file} = route.params;
  const subject = useMemo(() => ({type, repo, number}), [type, repo, number]);
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const list = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(
    () => navigation.setOptions({title: fileName(file.path)}),
    [navigation, file],
  );

  const thread = useAccountSelector(state => selectThread(state, subject));
  const reviewThreads = thread?.reviewThreads;
  const {layout, setOpen} = useLayout(null, undefined);
  const lines = useMemo(
    () => (file.patch ? parsePatch(file.patch) : []),
    [file],
  );
  const items = useMemo(() => {
    const here = reviewThreads?.filter(({path}) => path === file.path) ?? [];
    // A review thread shown under its line need not repeat that line.
    return withThreads(lines, here, (one, isAtLine) =>
      reviewThreadRows(isAtLine ? {...one, hunk: []} : one, layout),
    );
  }, [lines, reviewThreads, file, layout]);

  const digits = useMemo(
    () =>
      String(
        lines.reduce(
          (most, {left, right}) => Math.max(most, left ?? 0, right ?? 0),
          0,
        ),
      ).length,
    [lines],
  );
  const language = languageOf(file.path);
  const rowContext = useMemo(() => {
    function jumpTo(key: string): void {
      const index = list.current?.props.data?.findIndex(
        item => item.key === key,
      );
      void list.current?.scrollToIndex({index: index ?? -1});
    }
    return {subject, repo, setOpen, jumpTo};
  }, [subject, repo, setOpen]);

  return (
    <RowContext value={rowContext}>
      <View testID="diff" style={styles.screen}>
        <FlashList
          ref={list}
          tabIndex={0}
          {...STILL_ON_TAP}
          data={items}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={({item}) =>
            item.kind === 'line' ? (
              <DiffLineRow line={item} language={language} digits={digits} />
            ) : (
              <RowView row={item} />
            )
          }
          ListHeaderComponent={
            <DiffHeading
              file={file}
              pageUrl={thread && `${thread.url}/files`}
            />
          }
          contentContainerStyle={{paddingBottom: bottom}}
        />
      </View>
    </RowContext>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.conversationTop},
}));
