export { EditGameScreen as default } from '../../../features/game-detail/edit-game-screen';
