import {isEqual} from 'es-toolkit/predicate';
import {type ReactElement, memo} from 'react';

import {isPush} from 'src/domain/files/since';
import type {Row} from 'src/domain/thread/rows';
import type {Cell} from 'src/markdown/cells';

import {CommentRow} from './CommentRow';
import {CommitsRow} from './CommitsRow';
import {EarlierRepliesRow} from './EarlierRepliesRow';
import {EventsRow, LinkRow, PointerRow} from './EventRows';
import {DetailsRow, DividerRow} from './MarkerRows';
import {ReviewThreadFoot} from './ReviewThreadFoot';
import {ReviewThreadHead} from './ReviewThreadHead';

// Rows are rebuilt whenever the thread is fetched, and most come out the same.
export const RowView = memo(function RowView({
  row,
}: {
  row: Row<Cell>;
}): ReactElement | undefined {
  switch (row.kind) {
    case 'details':
      return <DetailsRow />;
    case 'divider':
      return <DividerRow count={row.count} isAtLeast={row.isAtLeast} />;
    case 'events':
      return row.run.some(isPush) ? (
        <CommitsRow run={row.run} isFolded={row.isFolded} />
      ) : (
        <EventsRow run={row.run} isFolded={row.isFolded} />
      );
    case 'link':
      return <LinkRow {...row.link} oid={row.oid} />;
    case 'pointer':
      return <PointerRow thread={row.thread} />;
    case 'threadHead':
      return <ReviewThreadHead thread={row.thread} isFolded={row.isFolded} />;
    case 'threadFoot':
      return <ReviewThreadFoot thread={row.thread} comment={row.comment} />;
    case 'earlierReplies':
      return (
        <EarlierRepliesRow
          foldKey={row.key}
          count={row.count}
          isFolded={row.isFolded}
          first={row.first}
        />
      );
    case 'comment':
      return <CommentRow part={row} />;
  }
}, isEqual);
