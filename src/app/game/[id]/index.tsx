export { GameDetailScreen as default } from '../../../features/game-detail/game-detail-screen';
