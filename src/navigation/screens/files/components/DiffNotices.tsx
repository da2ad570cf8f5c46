import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Banner} from 'src/components/indicators/Banner';
import {InlineText} from 'src/components/labels/InlineText';
import {Text} from 'src/components/labels/Text';
import {MAX_FILES} from 'src/domain/files/fileChange';
import {FILES_PER_PAGE, MAX_RANGE_FILES} from 'src/domain/files/source';
import type {NumberedDiffPage} from 'src/redux/files/filesApi';
import {GUTTER} from 'src/theme/metrics';

/** A commit's headline, and the ways in which a diff may be inexact. */
export function DiffNotices({page}: {page: NumberedDiffPage}): ReactElement {
  const {range, message, files, pageCount} = page;
  const limit = range ? MAX_RANGE_FILES : MAX_FILES;
  const isCut = (range ? files.length : pageCount * FILES_PER_PAGE) >= limit;
  return (
    <>
      {!!message && (
        <Text variant="label" numberOfLines={2} style={styles.message}>
          <InlineText text={message.split('\n')[0]!} />
        </Text>
      )}
      {range?.isRewritten && (
        <Banner message="The branch was force-pushed, so this may repeat changes that you saw and leave out ones that were dropped." />
      )}
      {range?.hasMerge && (
        <Banner message="This includes changes merged in from another branch." />
      )}
      {isCut && <Banner message={`GitHub lists at most ${limit} files.`} />}
    </>
  );
}

const styles = StyleSheet.create({
  message: {paddingHorizontal: GUTTER, paddingBottom: 12},
});
