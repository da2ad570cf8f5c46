import {type ReactElement, useLayoutEffect} from 'react';
import {ScrollView, View} from 'react-native';

import {IconButton} from 'src/components/buttons/IconButton';
import {Text} from 'src/components/labels/Text';
import {
  DEFAULT_REF,
  baseName,
  isMarkdown,
  pageUrlOf,
  parentOf,
} from 'src/domain/repository/contents';
import {QueryState} from 'src/navigation/components/QueryState';
import type {ScreenProps} from 'src/navigation/routes';
import {useRepositoryQuery} from 'src/redux/repository/repositoryApi';
import {useSession} from 'src/redux/store/hooks';
import {GUTTER} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

import {ContentsView} from './components/ContentsView';

export function CodeScreen({
  navigation,
  route,
}: ScreenProps<'Code'>): ReactElement {
  const {path, ref, size, lines, anchor, isSource} = route.params;
  const styles = useStyles();
  const {webUrl} = useSession().github.host;
  // A link may use a former name.
  const query = useRepositoryQuery(route.params.repo, {
    refetchOnMountOrArgChange: false,
  });
  const repo = query.data?.repo ?? route.params.repo;
  useLayoutEffect(() => {
    navigation.setOptions({
      title: baseName(path) || repo,
      headerRight: () =>
        isMarkdown(path) && (
          <IconButton
            label={isSource ? 'Show formatted' : 'Show source'}
            icon={isSource ? 'document-text-outline' : 'code-slash'}
            onPress={() => navigation.setParams({isSource: !isSource})}
          />
        ),
    });
  }, [navigation, path, repo, isSource]);

  const shortRef = ref.replace(/^([\da-f]{7})[\da-f]{33}$/, '$1');
  const where = [
    ref === DEFAULT_REF ? repo : `${repo}@${shortRef}`,
    parentOf(path),
  ];
  return (
    <View style={styles.screen}>
      <Text
        variant="small"
        color="secondary"
        numberOfLines={2}
        style={styles.where}>
        {where.filter(Boolean).join('/')}
      </Text>
      {query.data ? (
        <ContentsView
          place={{repo, ref, path}}
          size={size}
          lines={lines}
          anchor={anchor}
          isSource={isSource}
        />
      ) : (
        <ScrollView>
          <QueryState query={query} pageUrl={pageUrlOf(webUrl, route.params)} />
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1},
  where: {
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.strip,
  },
}));
