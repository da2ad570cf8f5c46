import {LinearGradient} from 'expo-linear-gradient';
import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {FailureState} from 'src/components/indicators/FailureState';
import {Spinner} from 'src/components/indicators/Spinner';
import {TopTabs} from 'src/components/layout/TopTabs';
import {diffOf} from 'src/domain/files/source';
import {subjectKey, subjectUrl} from 'src/domain/subject';
import type {ScreenProps} from 'src/navigation/routes';
import {useSession} from 'src/redux/store/hooks';
import {useColors} from 'src/theme/useColors';

import {BottomBar} from './components/BottomBar';
import {FilesTab} from './components/FilesTab';
import {Summary} from './components/Summary';
import {ThreadBanner} from './components/ThreadBanner';
import {TimelineList} from './components/TimelineList';
import {useThread} from './hooks/useThread';

function OneThread({route}: ScreenProps<'Thread'>): ReactElement {
  const {origin} = route.params;
  const colors = useColors();
  const {webUrl} = useSession().github.host;
  const [tab, setTab] = useState(route.params.tab ?? 'conversation');
  const open = useThread(route.params, tab);
  const {subject, thread, landing, failure, refresh} = open;
  // A link to this same thread may lead to its other tab.
  const [tabLanding, setTabLanding] = useState(landing);
  if (tabLanding !== landing) {
    setTabLanding(landing);
    setTab(route.params.tab ?? 'conversation');
  }

  const bar = <BottomBar thread={thread} origin={origin} />;
  if (!thread) {
    return (
      <View style={styles.fill}>
        {failure ? (
          <ScrollView>
            <FailureState
              failure={failure}
              onRetry={refresh}
              pageUrl={subjectUrl(webUrl, subject)}
            />
          </ScrollView>
        ) : (
          <View style={styles.fill}>
            <Spinner />
          </View>
        )}
        {bar}
      </View>
    );
  }

  const diff = diffOf(thread);
  const isOnFiles = !!diff && tab === 'files';
  const conversation = (
    <LinearGradient
      colors={[colors.conversationTop, colors.conversationBottom]}
      style={styles.fill}>
      <TimelineList
        subject={subject}
        thread={thread}
        landing={landing}
        addedId={open.addedId}
        onRefresh={refresh}
      />
      {/* Below the list, so that its coming and going moves no text. */}
      {!isOnFiles && <ThreadBanner {...open} />}
      {bar}
    </LinearGradient>
  );
  return (
    <View style={styles.fill}>
      <Summary thread={thread} />
      {isOnFiles && <ThreadBanner {...open} />}
      {diff ? (
        <TopTabs
          tabs={[
            {key: 'conversation', title: 'Conversation'},
            {key: 'files', title: `Files ${diff.changedFiles ?? ''}`.trim()},
          ]}
          active={tab}
          onChange={setTab}
          renderTab={key =>
            key === 'files' ? (
              <FilesTab thread={thread} diff={diff} />
            ) : (
              conversation
            )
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
  const key = [subjectKey(params), params.origin?.updatedAt].join();
  // Navigating may give this same screen another thread.
  return <OneThread key={key} {...props} />;
}

const styles = StyleSheet.create({fill: {flex: 1}});
