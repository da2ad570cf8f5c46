import {LinearGradient} from 'expo-linear-gradient';
import {type ReactElement, useLayoutEffect, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {FailureState} from 'src/components/indicators/FailureState';
import {Spinner} from 'src/components/indicators/Spinner';
import {TopTabs} from 'src/components/layout/TopTabs';
import {subjectKey, subjectLabel, subjectUrl} from 'src/domain/subject';
import type {ScreenProps} from 'src/navigation/routes';
import {useSession} from 'src/redux/store/hooks';
import {useColors} from 'src/theme/useColors';

import {ActionsButton} from './actions/ActionsSheet';
import {BottomBar} from './components/BottomBar';
import {FilesTab} from './components/FilesTab';
import {Summary} from './components/Summary';
import {ThreadBanner} from './components/ThreadBanner';
import {TimelineList} from './components/TimelineList';
import {useThread} from './hooks/useThread';

function OneThread({navigation, route}: ScreenProps<'Thread'>): ReactElement {
  const {origin, anchor} = route.params;
  const colors = useColors();
  const {webUrl} = useSession().github.host;
  const [tab, setTab] = useState(route.params.tab ?? 'conversation');
  const open = useThread(route.params);
  const {subject, thread, failure, refresh} = open;
  const named = thread ?? subject;
  const title = `${named.repo} ${subjectLabel(named)}`;
  const isShown = !!thread;
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => isShown && <ActionsButton subject={subject} />,
    });
  }, [navigation, title, subject, isShown]);

  const bar = <BottomBar thread={thread} origin={origin} />;
  if (!thread) {
    return (
      <View style={styles.fill}>
        <ScrollView>
          {failure ? (
            <FailureState
              failure={failure}
              onRetry={refresh}
              pageUrl={subjectUrl(webUrl, subject)}
            />
          ) : (
            <Spinner />
          )}
        </ScrollView>
        {bar}
      </View>
    );
  }

  const conversation = (
    <LinearGradient
      colors={[colors.conversationTop, colors.conversationBottom]}
      style={styles.fill}>
      <TimelineList
        subject={subject}
        thread={thread}
        lastReadAt={origin?.lastReadAt ?? null}
        anchor={anchor}
        addedId={open.addedId}
        onRefresh={refresh}
      />
      {bar}
    </LinearGradient>
  );
  return (
    <View style={styles.fill}>
      <Summary thread={thread} />
      <ThreadBanner {...open} />
      {thread.type === 'PullRequest' ? (
        <TopTabs
          tabs={[
            {key: 'conversation', title: 'Conversation'},
            {key: 'files', title: `Files ${thread.pull.changedFiles}`},
          ]}
          active={tab}
          onChange={setTab}
          renderTab={key =>
            key === 'files' ? <FilesTab thread={thread} /> : conversation
          }
        />
      ) : (
        conversation
      )}
    </View>
  );
}

export function ThreadScreen(props: ScreenProps<'Thread'>): ReactElement {
  const {params} = props.route;
  const key = [subjectKey(params), params.anchor, params.tab].join();
  // A link may give this same screen new parameters.
  return <OneThread key={key} {...props} />;
}

const styles = StyleSheet.create({fill: {flex: 1}});
