import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';

import type {ComposerTarget} from 'src/domain/composer/target';
import type {DiffSource} from 'src/domain/files/source';
import type {Notification} from 'src/domain/inbox/notification';
import type {CodeLocation, FileFocus} from 'src/domain/repository/contents';
import type {PullRef, SubjectRef} from 'src/domain/subject';

export type TabRoutes = {
  Inbox: undefined;
  Search: undefined;
  Bookmarks: undefined;
  Settings: undefined;
};

/** The inbox row that led to a thread, as it stood when it was tapped. */
export type ThreadOrigin = {
  id: string;
  updatedAt: number;
  lastReadAt: number | null;
};

export type Routes = {
  SignIn: undefined;
  Composer: ComposerTarget;
  Drafts: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** What "Next" shows for a row that has no thread screen. */
  Notice: {row: Notification};
  History: undefined;
  Thread: SubjectRef & {
    origin?: ThreadOrigin;
    /** A link's fragment, such as "issuecomment-12". */
    anchor?: string;
    tab?: 'conversation' | 'files';
  };
  Diff: {
    source: DiffSource;
    /** The open pull request that the diff belongs to, for its review threads. */
    pull?: PullRef;
    /** The file to open at. */
    path?: string;
    /** The file's position in the diff, if known, which spares a search. */
    fileIndex?: number;
    /** The review thread to open at. */
    threadId?: string;
  };

  Repository: {repo: string};
  /** `size` is from the folder's listing, and spares a request for a large file. */
  Code: CodeLocation & FileFocus & {size?: number};
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
