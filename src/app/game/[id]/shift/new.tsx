export { AddShiftScreen as default } from '../../../../features/corrections/add-shift-screen';
