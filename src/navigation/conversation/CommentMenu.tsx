import type {ReactElement} from 'react';

import {MenuRow} from 'src/components/buttons/MenuRow';
import {useSheetHost} from 'src/contexts/SheetHost';
import type {SubjectRef} from 'src/domain/subject';
import type {Comment} from 'src/domain/thread/types';
import {useShare} from 'src/hooks/useShare';
import {suggestedCode} from 'src/markdown/parse/find';
import {ComposeRows} from 'src/navigation/screens/composer/entries/ComposeRows';

import {DeleteRow} from './DeleteRow';
import {ReactionChoices} from './ReactionChoices';

type Props = {subject: SubjectRef; comment: Comment};

function CommentMenu({subject, comment}: Props): ReactElement {
  const sheets = useSheetHost();
  const {copy, share} = useShare();
  const suggested =
    comment.kind === 'reviewComment' && suggestedCode(comment.body).join('\n');
  const closing = (act: () => unknown) => (): void => {
    sheets.close();
    act();
  };
  return (
    <>
      <ReactionChoices subject={subject} comment={comment} />
      <ComposeRows subject={subject} comment={comment} />
      {!!comment.body && (
        <MenuRow
          label="Copy text"
          icon="copy-outline"
          onPress={closing(() => copy(comment.body, 'Text copied'))}
        />
      )}
      {!!suggested && (
        <MenuRow
          label="Copy suggested code"
          icon="code-slash-outline"
          onPress={closing(() => copy(suggested, 'Code copied'))}
        />
      )}
      <MenuRow
        label="Share link"
        icon="share-outline"
        onPress={closing(() => share(comment.url))}
      />
      <DeleteRow subject={subject} comment={comment} />
    </>
  );
}

/** Returns the function that opens a comment's menu. */
export function useCommentMenu(props: Props): () => void {
  const sheets = useSheetHost();
  const title = `Comment by ${props.comment.author.login}`;
  return () => sheets.open({title, body: <CommentMenu {...props} />});
}
