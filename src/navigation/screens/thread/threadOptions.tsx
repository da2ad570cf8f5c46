import type {StackNavigationOptions} from '@react-navigation/stack';
import {type ReactElement, memo} from 'react';

import {type SubjectRef, subjectName} from 'src/domain/subject';
import {lazyScreen} from 'src/navigation/lazyScreen';
import {Title} from 'src/navigation/stack';
import {useAccountSelector} from 'src/redux/store/hooks';
import {selectThread} from 'src/redux/thread/threadApi';

type Props = {subject: SubjectRef};

const ActionsButton = lazyScreen('ActionsButton');

const ThreadTitle = memo(function ThreadTitle({subject}: Props): ReactElement {
  const name = useAccountSelector(state =>
    subjectName(selectThread(state, subject) ?? subject),
  );
  return <Title>{name}</Title>;
});

const Actions = memo(function Actions({subject}: Props): ReactElement | null {
  // Only a lazy screen opens a thread, so the button has loaded by then.
  const isShown = useAccountSelector(state => !!selectThread(state, subject));
  return isShown ? <ActionsButton subject={subject} /> : null;
});

/** The header follows the store, since `setOptions` would redraw the whole stack. */
export function threadOptions({
  route: {params},
}: {
  route: {params: SubjectRef};
}): StackNavigationOptions {
  return {
    headerTitle: () => <ThreadTitle subject={params} />,
    headerRight: () => <Actions subject={params} />,
  };
}
