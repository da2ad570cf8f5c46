import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {toggleStateProps} from 'src/components/buttons/toggleStateProps';
import {Text} from 'src/components/labels/Text';
import {REACTIONS, REACTION_TYPES} from 'src/domain/reaction';
import {useIsOnline} from 'src/redux/store/hooks';
import {TOUCH_TARGET} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

import {useReactionChoices} from './ReactionChoices';
import {
  type CommentProps,
  useReactions,
  useToggleReaction,
} from './useReactions';

export function ReactionBar(props: CommentProps): ReactElement | null {
  const styles = useStyles();
  const offerAll = useReactionChoices(props);
  const isOnline = useIsOnline();
  const {reactions, viewerReactions, viewerCanReact} = useReactions(
    props.comment,
  );
  const toggle = useToggleReaction(props);
  const types = REACTION_TYPES.filter(type => reactions[type]);
  if (!types.length) return null;
  return (
    <View style={styles.bar}>
      {types.map(type => {
        const isOwn = viewerReactions.includes(type);
        const label = `${REACTIONS[type].name} ${reactions[type]}`;
        const capsule = (
          <View style={[styles.capsule, isOwn && styles.own]}>
            <Text variant="label">
              {REACTIONS[type].emoji} {reactions[type]}
            </Text>
          </View>
        );
        // One that cannot be pressed is still to be read, so it is not dimmed.
        return viewerCanReact && isOnline ? (
          <Touchable
            key={type}
            label={label}
            {...toggleStateProps(isOwn)}
            style={styles.target}
            onPress={() => void toggle(type)}
            onLongPress={offerAll}>
            {capsule}
          </Touchable>
        ) : (
          <View
            key={type}
            accessible
            role="img"
            aria-label={label}
            style={styles.target}>
            {capsule}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  // The targets' spare height stands in for the bubble's padding.
  bar: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  capsule: {
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.capsuleBorder,
  },
  own: {borderColor: colors.accent, backgroundColor: colors.accentWash},
}));
