import type {ReactElement} from 'react';

import type {CodeLocation} from 'src/domain/repository/contents';
import {useMarkdownFileOptions} from 'src/hooks/useMarkdownFileOptions';
import {MarkdownDocument} from 'src/markdown/MarkdownDocument';

type Props = {place: CodeLocation; text: string; anchor?: string};

export function MarkdownFile({place, text, anchor}: Props): ReactElement {
  const options = useMarkdownFileOptions(place);
  return (
    <MarkdownDocument
      testID="markdown-file"
      id={options.pageUrl}
      body={text}
      options={options}
      anchor={anchor}
    />
  );
}
