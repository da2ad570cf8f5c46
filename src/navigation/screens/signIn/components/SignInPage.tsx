import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type TextProps,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Text} from 'src/components/labels/Text';
import {StorageBanners} from 'src/navigation/components/StorageBanners';
import {GUTTER, TOUCH_TARGET} from 'src/theme/metrics';
import {themedStyles} from 'src/theme/useColors';

type Props = {
  title: string;
  subtitle: string;
  /** A control for the top left corner. */
  corner?: ReactNode;
  children: ReactNode;
  buttons: ReactNode;
};

export function Note(props: TextProps): ReactElement {
  const {note} = useStyles();
  return <Text variant="small" color="secondary" style={note} {...props} />;
}

/** The pastel page of every sign-in step. Its buttons stay above the keyboard. */
export function SignInPage({
  title,
  subtitle,
  corner,
  children,
  buttons,
}: Props): ReactElement {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, {paddingTop: top}]}>
      <StorageBanners />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, {paddingBottom: bottom + 24}]}>
        <View style={styles.corner}>{corner}</View>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <Note>{subtitle}</Note>
        <View style={styles.middle}>{children}</View>
        <View style={styles.buttons}>{buttons}</View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.welcome},
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: 20,
  },
  corner: {
    alignItems: 'flex-start',
    minHeight: TOUCH_TARGET,
    marginVertical: 6,
    marginLeft: -12,
  },
  title: {
    alignSelf: 'center',
    maxWidth: 260,
    marginBottom: 12,
    textAlign: 'center',
  },
  note: {paddingHorizontal: GUTTER, textAlign: 'center'},
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: GUTTER,
    paddingVertical: GUTTER,
  },
  buttons: {gap: GUTTER},
}));
