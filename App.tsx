import type {ReactElement} from 'react';

import {Text} from 'src/components/labels/Text';

export function App(): ReactElement {
  return <Text>Inbox</Text>;
}
