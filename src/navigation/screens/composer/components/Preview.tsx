import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {useMarkdownOptions} from 'src/hooks/useMarkdownOptions';
import {MarkdownDocument} from 'src/markdown/MarkdownDocument';
import {useSession} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';

export function Preview({
  repo,
  body,
}: {
  repo: string;
  body: string;
}): ReactElement {
  const {webUrl} = useSession().github.host;
  const options = useMarkdownOptions({
    repo,
    pageUrl: `${webUrl}/${repo}/issues/new`,
  });
  return (
    <MarkdownDocument
      testID="preview"
      id="preview"
      body={body}
      options={options}
      ListEmptyComponent={
        <Text color="secondary" style={styles.empty}>
          Nothing to preview
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({empty: {padding: GUTTER}});
