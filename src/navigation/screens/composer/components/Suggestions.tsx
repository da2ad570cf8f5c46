import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Octicon} from 'src/components/labels/Icon';
import {InlineText} from 'src/components/labels/InlineText';
import {Text} from 'src/components/labels/Text';
import {stateLook} from 'src/components/labels/stateLook';
import {matchReferences} from 'src/domain/composer/references';
import {toFailure} from 'src/domain/failure';
import {useDebounced} from 'src/hooks/useDebounced';
import {
  useRecentReferencesQuery,
  useSearchedReferencesQuery,
} from 'src/redux/composer/referencesApi';
import {GUTTER, TOUCH_TARGET} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

const DEBOUNCE_MS = 300;

type Props = {
  repo: string;
  /** What follows the "#" at the cursor; empty when there is none. */
  term: string;
  onChoose: (number: number) => void;
};

export function Suggestions({
  repo,
  term,
  onChoose,
}: Props): ReactElement | null {
  const styles = useStyles();
  const settled = useDebounced(term, DEBOUNCE_MS);
  const recent = useRecentReferencesQuery(repo, {skip: !settled});
  const searched = useSearchedReferencesQuery(
    {repo, term},
    {skip: !term || term !== settled},
  );
  if (!term) return null;

  const matches = matchReferences(
    term,
    recent.currentData ?? [],
    searched.currentData ?? [],
  );
  if (!matches.length) {
    return searched.error ? (
      <Text variant="small" color="secondary" style={styles.note}>
        No suggestions. {toFailure(searched.error).message}
      </Text>
    ) : null;
  }
  return (
    <ScrollView
      testID="suggestions"
      keyboardShouldPersistTaps="always"
      style={styles.list}>
      {matches.map(({number, title, state, type}) => {
        const {name, icon, color} = stateLook(state, type);
        return (
          <Touchable
            key={number}
            label={`#${number} ${title}`}
            accessibilityHint={name}
            style={styles.row}
            onPress={() => onChoose(number)}>
            <Octicon name={icon} color={color} />
            <Text variant="label" color="secondary">
              #{number}
            </Text>
            <Text numberOfLines={1} style={styles.title}>
              <InlineText text={title} />
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  // A share of the room above the keyboard, so that the text stays in view.
  list: {
    flexGrow: 0,
    maxHeight: '40%',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
  },
  title: {flex: 1},
  note: {paddingHorizontal: GUTTER},
}));
