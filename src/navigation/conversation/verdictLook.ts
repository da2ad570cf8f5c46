import type {Look} from 'src/components/labels/stateLook';
import type {Verdict} from 'src/domain/thread/types';

export const VERDICT_LOOKS: Record<Verdict, Look> = {
  approved: {name: 'approved', icon: 'check', color: 'open'},
  changesRequested: {
    name: 'requested changes',
    icon: 'file-diff',
    color: 'danger',
  },
  commented: {name: 'reviewed', icon: 'comment', color: 'secondary'},
  dismissed: {name: 'review dismissed', icon: 'x', color: 'secondary'},
};

export const REQUESTED_LOOK: Look = {
  name: 'review requested',
  icon: 'dot-fill',
  color: 'warning',
};
