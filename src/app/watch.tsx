export { WatchScreen as default } from '../features/watch-sync/watch-screen';
