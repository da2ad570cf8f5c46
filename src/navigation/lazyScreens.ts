// Screens that the inbox does not need, with the Markdown and colouring code
// behind them. One module, so that a browser fetches them in one piece.
export {ComposerScreen} from './screens/composer/ComposerScreen';
export {HistoryScreen} from './screens/history/HistoryScreen';
export {DiffScreen} from './screens/files/DiffScreen';
export {ActionsButton} from './screens/thread/actions/ActionsSheet';
export {ThreadScreen} from './screens/thread/ThreadScreen';

export {RepositoryScreen} from './screens/repository/RepositoryScreen';
export {CodeScreen} from './screens/code/CodeScreen';
