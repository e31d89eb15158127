export { SeasonGamesScreen as default } from '../../../features/seasons/season-games-screen';
