import type {ReactElement} from 'react';
import {View} from 'react-native';

import {TabHeader} from 'src/navigation/components/TabHeader';

export function InboxScreen(): ReactElement {
  return (
    <View testID="inbox-list">
      <TabHeader title="Inbox" />
    </View>
  );
}
