import type {ComponentProps, ReactElement} from 'react';

import {Text} from 'src/components/labels/Text';

import {useAnnouncement} from './useAnnouncement';

type Props = ComponentProps<typeof Text> & {children: string};

/** Text that a screen reader reads out when it appears or changes. */
export function AlertText(props: Props): ReactElement {
  useAnnouncement(props.children);
  return <Text role="alert" {...props} />;
}
