import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ReviewThread} from 'src/domain/thread/types';

import {useBubbleStyles} from './bubble';

export function ReviewThreadFoot(_: {thread: ReviewThread}): ReactElement {
  const bubble = useBubbleStyles();
  return <View style={[bubble.part, bubble.bottom, bubble.padded]} />;
}
