import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Octicon, type OcticonName} from 'src/components/labels/Icon';
import {REACTIONS} from 'src/domain/reaction';
import {useReactionChoices} from 'src/navigation/conversation/ReactionChoices';
import {
  type CommentProps,
  useToggleReaction,
} from 'src/navigation/conversation/useReactions';
import {useAppSelector, useIsOnline} from 'src/redux/store/hooks';
import {TOUCH_TARGET} from 'src/theme/metrics';

type Props = Omit<ComponentProps<typeof Touchable>, 'style'> & {
  icon: OcticonName;
};

/** Its icon is off centre, so that the target's spare height lies above the byline. */
export function BylineButton({icon, ...rest}: Props): ReactElement {
  return (
    <Touchable style={styles.button} {...rest}>
      <Octicon name={icon} />
    </Touchable>
  );
}

export function ReactButton(props: CommentProps): ReactElement | null {
  const isOnline = useIsOnline();
  const usual = useAppSelector(state => state.settings.defaultReaction);
  const toggle = useToggleReaction(props);
  const offerAll = useReactionChoices(props);
  if (!props.comment.viewerCanReact) return null;
  return (
    <BylineButton
      label="React"
      icon="smiley"
      accessibilityHint={`Toggles ${REACTIONS[usual].name}`}
      disabled={!isOnline}
      onPress={() => void toggle(usual)}
      onLongPress={offerAll}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 12,
  },
});
