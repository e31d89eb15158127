export { ShiftListScreen as default } from '../../../features/game-detail/shift-list-screen';
