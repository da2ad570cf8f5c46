import {
  type ReactElement,
  type ReactNode,
  createContext,
  useContext,
  useMemo,
  useState,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {AppErrorBoundary} from 'src/components/layout/AppErrorBoundary';
import {
  type ConfirmOptions,
  Confirmation,
} from 'src/components/layout/Confirmation';
import {Sheet, type SheetContent} from 'src/components/layout/Sheet';
import {inertIf} from 'src/components/layout/inertIf';

import {useToastsAtTop} from './ToastHost';

type SheetControls = {
  /**
   * Replaces any sheet that is open. The body is drawn outside the screen: it
   * has the stores and `useNavigation`, but not the screen's props or context.
   */
  open(content: SheetContent): void;
  confirm(options: ConfirmOptions & {title: string}): void;
  close(): void;
};

const SheetHostContext = createContext<SheetControls | null>(null);

export function useSheetHost(): SheetControls {
  const sheets = useContext(SheetHostContext);
  if (!sheets) throw new Error('useSheetHost needs a SheetHost');
  return sheets;
}

export function SheetHost({children}: {children: ReactNode}): ReactElement {
  const [shown, setShown] = useState<(SheetContent & {id: number}) | null>(
    null,
  );
  useToastsAtTop(!!shown);
  const sheets = useMemo((): SheetControls => {
    const close = (): void => setShown(null);
    function open(content: SheetContent): void {
      Keyboard.dismiss();
      setShown(before => ({...content, id: (before?.id ?? 0) + 1}));
    }
    return {
      open,
      close,
      confirm({title, onConfirm, ...options}) {
        function accept(): void {
          close();
          onConfirm();
        }
        const body = (
          <Confirmation {...options} onConfirm={accept} onCancel={close} />
        );
        open({title, body});
      },
    };
  }, []);

  return (
    <SheetHostContext value={sheets}>
      {/* Never flattened, or each sheet would move every screen to a new parent. */}
      <View
        collapsable={false}
        aria-hidden={!!shown}
        style={styles.page}
        {...inertIf(!!shown)}>
        {children}
      </View>
      {shown && (
        <Sheet
          key={shown.id}
          title={shown.title}
          isTall={shown.isTall}
          body={<AppErrorBoundary>{shown.body}</AppErrorBoundary>}
          onClose={sheets.close}
        />
      )}
    </SheetHostContext>
  );
}

const styles = StyleSheet.create({page: {flex: 1}});
