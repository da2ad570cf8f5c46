import {type Notification, subjectOf} from 'src/domain/inbox/notification';
import type {Routes} from 'src/navigation/routes';

/** Null for a row that has no screen in the app. */
export function threadRouteOf(row: Notification): Routes['Thread'] | null {
  const subject = subjectOf(row);
  const {id, updatedAt, lastReadAt} = row;
  return subject && {...subject, origin: {id, updatedAt, lastReadAt}};
}
