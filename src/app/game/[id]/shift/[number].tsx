export { AdjustShiftScreen as default } from '../../../../features/corrections/adjust-shift-screen';
