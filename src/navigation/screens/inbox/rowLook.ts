import {type Look, stateLook} from 'src/components/labels/stateLook';
import type {Notification, RowDetails} from 'src/domain/inbox/notification';
import {describeType} from 'src/domain/subjectTypes';

/** Grey until the state is known. */
export function rowLook({type}: Notification, details?: RowDetails): Look {
  const {name, icon} = describeType(type);
  if (!details) return {name, icon, color: 'secondary'};
  const look = stateLook(details.state, type);
  return {...look, name: `${look.name} ${name.toLowerCase()}`};
}
