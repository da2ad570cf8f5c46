import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'src/components/labels/Text';
import {REACTIONS, REACTION_TYPES} from 'src/domain/reaction';
import type {SubjectRef} from 'src/domain/subject';
import type {Comment} from 'src/domain/thread/types';
import {themedStyles} from 'src/theme/useColors';

type Props = {subject: SubjectRef; comment: Comment};

export function ReactionBar({comment}: Props): ReactElement | null {
  const styles = useStyles();
  const {reactions, viewerReactions} = comment;
  const types = REACTION_TYPES.filter(type => reactions[type]);
  if (!types.length) return null;
  return (
    <View style={styles.bar}>
      {types.map(type => (
        <View
          key={type}
          accessible
          role="img"
          aria-label={`${REACTIONS[type].name} ${reactions[type]}`}
          style={[
            styles.capsule,
            viewerReactions.includes(type) && styles.own,
          ]}>
          <Text variant="label">
            {REACTIONS[type].emoji} {reactions[type]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 10},
  capsule: {
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.capsuleBorder,
  },
  own: {borderColor: colors.accent, backgroundColor: colors.accentWash},
}));
