import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {Button} from 'src/components/buttons/Button';
import {OpenOnGitHubButton} from 'src/components/buttons/OpenOnGitHubButton';
import {EmptyState} from 'src/components/indicators/EmptyState';
import {
  type CodeLocation,
  type FileContents,
  linkedPath,
  pageUrlOf,
  submoduleUrl,
} from 'src/domain/repository/contents';
import {useOpenLink} from 'src/hooks/useOpenLink';
import {useSession} from 'src/redux/store/hooks';

const REASONS = {
  tooLarge: 'This file is over 1 MB.',
  binary: 'This is a binary file.',
  truncated: 'GitHub sends only part of this file as text.',
};

type Props = {
  contents: Exclude<FileContents, {kind: 'text'}>;
  place: CodeLocation;
};

function Explanation({contents, place}: Props): ReactElement {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const {webUrl} = useSession().github.host;

  if (contents.kind === 'symlink') {
    const path = linkedPath(place.path, contents.target);
    const follow = (): void =>
      navigation.dispatch(StackActions.push('Code', {...place, path}));
    return (
      <EmptyState
        picture="link-outline"
        title="Symbolic link"
        subtitle={`It points to ${contents.target}`}>
        {path !== null && (
          <Button compact label="Follow link" onPress={follow} />
        )}
      </EmptyState>
    );
  }
  if (contents.kind === 'submodule') {
    const url = submoduleUrl(contents.gitUrl, `${webUrl}/${place.repo}`);
    return (
      <EmptyState
        picture="cube-outline"
        title="Submodule"
        subtitle={`${contents.gitUrl} at ${contents.commit.slice(0, 7)}`}>
        {!!url && (
          <Button
            compact
            label="Open repository"
            onPress={() => openLink(url)}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      picture="document-outline"
      title="Too large to display"
      subtitle={REASONS[contents.kind]}>
      <OpenOnGitHubButton url={pageUrlOf(webUrl, place)} />
    </EmptyState>
  );
}

/** Explains why a file has no text to show, and offers a link onward. */
export function UnsupportedFile(props: Props): ReactElement {
  return (
    <ScrollView>
      <Explanation {...props} />
    </ScrollView>
  );
}
