import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {EmptyState} from 'src/components/indicators/EmptyState';
import {DEFAULT_REF, isMarkdown} from 'src/domain/repository/contents';
import type {Repository} from 'src/domain/repository/types';
import {useMarkdownFileOptions} from 'src/hooks/useMarkdownFileOptions';
import {MarkdownDocument} from 'src/markdown/MarkdownDocument';
import {QueryState, StaleBanner} from 'src/navigation/components/QueryState';
import {FileView} from 'src/navigation/screens/code/components/FileView';
import {UnsupportedFile} from 'src/navigation/screens/code/components/UnsupportedFile';
import {useReadmeQuery} from 'src/redux/repository/repositoryApi';

import {Summary} from './Summary';

const NONE = (
  <EmptyState
    picture="book-outline"
    title="No README"
    subtitle="Any files are under Code."
  />
);

export function ReadmeTab({
  repository,
}: {
  repository: Repository;
}): ReactElement {
  const {repo} = repository;
  const query = useReadmeQuery(repo);
  const readme = query.currentData;
  const path = readme?.path ?? '';
  const options = useMarkdownFileOptions({repo, ref: DEFAULT_REF, path});
  const summary = <Summary repository={repository} />;

  if (!readme) {
    return (
      <ScrollView>
        {summary}
        {readme === null ? NONE : <QueryState query={query} />}
      </ScrollView>
    );
  }
  if (readme.kind !== 'text')
    return (
      <UnsupportedFile
        contents={readme}
        place={{repo, ref: DEFAULT_REF, path}}
      />
    );
  return (
    <>
      <StaleBanner query={query} />
      {isMarkdown(path) && readme.text.trim() ? (
        <MarkdownDocument
          testID="readme"
          id={`${repo}/${path}`}
          body={readme.text}
          options={options}
          header={summary}
        />
      ) : (
        <>
          {summary}
          <FileView path={path} text={readme.text} />
        </>
      )}
    </>
  );
}
