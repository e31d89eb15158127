export { EditSeasonScreen as default } from '../../../features/seasons/edit-season-screen';
