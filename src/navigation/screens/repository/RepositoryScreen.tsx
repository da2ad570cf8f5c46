import {type ReactElement, useLayoutEffect, useState} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';

import {EmptyState} from 'src/components/indicators/EmptyState';
import {TopTabs} from 'src/components/layout/TopTabs';
import {DEFAULT_REF} from 'src/domain/repository/contents';
import type {Repository} from 'src/domain/repository/types';
import {QueryState} from 'src/navigation/components/QueryState';
import type {ScreenProps} from 'src/navigation/routes';
import {ContentsView} from 'src/navigation/screens/code/components/ContentsView';
import {useRepositoryQuery} from 'src/redux/repository/repositoryApi';
import {useSession} from 'src/redux/store/hooks';
import {GUTTER, TOUCH_TARGET} from 'src/theme/metrics';

import {HeaderActions} from './components/HeaderActions';
import {ReadmeTab} from './components/ReadmeTab';
import {SubjectsTab} from './components/SubjectsTab';

type Tab = 'readme' | 'Issue' | 'PullRequest' | 'code';

const TABS: {key: Tab; title: string}[] = [
  {key: 'readme', title: 'README'},
  {key: 'Issue', title: 'Issues'},
  {key: 'PullRequest', title: 'Pull requests'},
  {key: 'code', title: 'Code'},
];

function tabContent(tab: Tab, repository: Repository): ReactElement {
  const {repo, isEmpty, hasIssues} = repository;
  if (tab === 'readme') return <ReadmeTab repository={repository} />;
  if (tab === 'code') {
    return isEmpty ? (
      <EmptyState
        picture="folder-open-outline"
        title="This repository is empty"
        subtitle="Files show here after the first push."
      />
    ) : (
      <ContentsView place={{repo, ref: DEFAULT_REF, path: ''}} />
    );
  }
  return tab === 'Issue' && !hasIssues ? (
    <EmptyState
      picture="ban-outline"
      title="Issues are turned off"
      subtitle="The README may say where to report problems."
    />
  ) : (
    <SubjectsTab repo={repo} type={tab} />
  );
}

export function RepositoryScreen({
  navigation,
  route,
}: ScreenProps<'Repository'>): ReactElement {
  const query = useRepositoryQuery(route.params.repo);
  const repository = query.currentData;
  const {webUrl} = useSession().github.host;
  const title = repository?.repo ?? route.params.repo;
  const [tab, setTab] = useState<Tab>('readme');
  // The header leaves room for one button a side, and this one has two.
  const maxWidth = useWindowDimensions().width - 4 * TOUCH_TARGET - GUTTER;
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerTitleContainerStyle: {maxWidth, marginHorizontal: 0},
      headerRight: () =>
        repository && <HeaderActions repository={repository} />,
    });
  }, [navigation, title, maxWidth, repository]);

  if (!repository) {
    return (
      <ScrollView>
        <QueryState query={query} pageUrl={`${webUrl}/${route.params.repo}`} />
      </ScrollView>
    );
  }
  return (
    <TopTabs
      tabs={TABS}
      active={tab}
      onChange={setTab}
      renderTab={key => tabContent(key, repository)}
    />
  );
}
