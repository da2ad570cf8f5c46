import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {EmojiRow} from 'src/components/buttons/EmojiRow';
import {MenuRow} from 'src/components/buttons/MenuRow';
import {Icon} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {openOutside} from 'src/device/browser';
import {config} from 'src/device/config';
import {useTabBarInset} from 'src/hooks/useTabBarInset';
import {AccountMenu} from 'src/navigation/components/AccountMenu';
import {TabHeader} from 'src/navigation/components/TabHeader';
import {settingsChanged} from 'src/redux/settings/settingsSlice';
import {useAppSelector, useRuntime} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';

import {version} from '../../../../package.json';
import {BadgeRow} from './components/BadgeRow';
import {InboxSettings} from './components/InboxSettings';
import {RuleList} from './components/RuleList';
import {StatusRow} from './components/StatusRow';

function Heading({children}: {children: string}): ReactElement {
  return (
    <Text
      role="heading"
      variant="label"
      color="secondary"
      style={styles.heading}>
      {children}
    </Text>
  );
}

export function SettingsScreen(): ReactElement {
  const {app} = useRuntime();
  const reaction = useAppSelector(state => state.settings.defaultReaction);
  const paddingBottom = useTabBarInset();
  const {sourceUrl} = config;
  return (
    <View style={styles.page}>
      <TabHeader title="Settings" />
      <ScrollView contentContainerStyle={{paddingBottom}}>
        <Heading>Accounts</Heading>
        <AccountMenu />
        <Heading>Inbox</Heading>
        <InboxSettings />
        <Heading>Rules</Heading>
        <RuleList />
        <Heading>Default reaction</Heading>
        <EmojiRow
          label="Default reaction"
          chosen={reaction}
          onPick={defaultReaction =>
            app.dispatch(settingsChanged({defaultReaction}))
          }
        />
        <Heading>App</Heading>
        <BadgeRow />
        <StatusRow />
        {!!sourceUrl && (
          <MenuRow
            role="link"
            label="Source code"
            icon="code-slash-outline"
            trailing={<Icon name="open-outline" size={18} color="secondary" />}
            onPress={() => openOutside(sourceUrl)}
          />
        )}
        <Text variant="small" color="secondary" style={styles.version}>
          Version {version}
        </Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  heading: {paddingHorizontal: GUTTER, paddingTop: 20, paddingBottom: 4},
  version: {padding: 24, textAlign: 'center'},
});
