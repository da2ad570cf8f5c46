import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Icon, type IconName} from 'src/components/labels/Icon';
import {Text} from 'src/components/labels/Text';
import {themedStyles} from 'src/theme/useColors';

type Props = {
  picture: IconName | ReactElement;
  title: string;
  subtitle?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

export function EmptyState({
  picture,
  title,
  subtitle,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View aria-hidden style={styles.disc}>
        {typeof picture === 'string' ? (
          <Icon name={picture} size={52} color="accent" />
        ) : (
          picture
        )}
      </View>
      <Text variant="strong" style={styles.centred}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="small" color="secondary" style={styles.centred}>
          {subtitle}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  state: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 32,
    paddingVertical: 64,
  },
  disc: {
    width: 140,
    height: 140,
    marginBottom: 12,
    borderRadius: 70,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.pastel,
  },
  centred: {textAlign: 'center'},
  actions: {gap: 8, marginTop: 8},
}));
