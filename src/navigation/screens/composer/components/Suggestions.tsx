import {type ReactElement, type ReactNode, memo} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Touchable} from 'src/components/buttons/Touchable';
import {Avatar} from 'src/components/labels/Avatar';
import {Octicon} from 'src/components/labels/Icon';
import {InlineText} from 'src/components/labels/InlineText';
import {Text} from 'src/components/labels/Text';
import {stateLook} from 'src/components/labels/stateLook';
import {matchPeople, peopleIn} from 'src/domain/composer/mentions';
import {type Reference, matchReferences} from 'src/domain/composer/references';
import {toFailure} from 'src/domain/failure';
import type {Thread} from 'src/domain/thread/types';
import {useDebounced} from 'src/hooks/useDebounced';
import {
  useRecentReferencesQuery,
  useSearchedPeopleQuery,
  useSearchedReferencesQuery,
} from 'src/redux/composer/referencesApi';
import {useSession} from 'src/redux/store/hooks';
import {GUTTER, TOUCH_TARGET} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

const DEBOUNCE_MS = 300;

function SuggestionList({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      testID="suggestions"
      keyboardShouldPersistTaps="always"
      style={styles.list}>
      {children}
    </ScrollView>
  );
}

type ReferenceProps = {
  repo: string;
  /** What follows the "#" at the cursor; empty when there is none. */
  term: string;
  onChoose: (reference: Reference) => void;
};

export const ReferenceSuggestions = memo(function ReferenceSuggestions({
  repo,
  term,
  onChoose,
}: ReferenceProps): ReactElement | null {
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
    <SuggestionList>
      {matches.map(reference => {
        const {number, title, state, type} = reference;
        const {name, icon, color} = stateLook(state, type);
        return (
          <Touchable
            key={number}
            label={`#${number} ${title}`}
            accessibilityHint={name}
            style={styles.row}
            onPress={() => onChoose(reference)}>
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
    </SuggestionList>
  );
});

type MentionProps = {
  repo: string;
  thread: Thread | null;
  /** What follows the "@" at the cursor. */
  term: string;
  onChoose: (login: string) => void;
};

export function MentionSuggestions({
  repo,
  thread,
  term,
  onChoose,
}: MentionProps): ReactElement | null {
  const styles = useStyles();
  const viewer = useSession().account().login;
  const isSettled = useDebounced(term, DEBOUNCE_MS) === term;
  const searched = useSearchedPeopleQuery({repo, term}, {skip: !isSettled});
  const matches = matchPeople(
    term,
    thread ? peopleIn(thread) : [],
    searched.currentData ?? [],
    viewer,
  );
  if (!matches.length) return null;
  return (
    <SuggestionList>
      {matches.map(({login, avatarUrl}) => (
        <Touchable
          key={login}
          label={`@${login}`}
          style={styles.row}
          onPress={() => onChoose(login)}>
          <Avatar name={login} url={avatarUrl} size={24} />
          <Text numberOfLines={1} style={styles.title}>
            {login}
          </Text>
        </Touchable>
      ))}
    </SuggestionList>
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
