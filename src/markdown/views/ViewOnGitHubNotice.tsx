import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Text} from 'src/components/labels/Text';
import {TOUCH_TARGET} from 'src/theme/metrics';

import {useCell} from './CellContext';

/** Names content that the app cannot draw, and links to it on GitHub. */
export function ViewOnGitHubNotice({text}: {text: string}): ReactElement {
  const {options} = useCell();
  return (
    <Touchable
      role="link"
      label={`${text} View on GitHub`}
      onPress={() => options.onLink(options.pageUrl)}
      style={styles.notice}>
      <Text variant="small" color="secondary">
        {text}{' '}
        <Text variant="small" color="accentInk">
          View on GitHub
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {minHeight: TOUCH_TARGET, justifyContent: 'center'},
});
