import { render, screen } from '@testing-library/react-native';
import { ShiftStrip } from './shift-strip';

test('stretches a viewBox to the size of the native view', () => {
  render(<ShiftStrip shifts={[{ startSec: 0, endSec: 45 }]} durationSec={600} />);

  const { props } = screen.root.findByType('RNSVGSvgViewAndroid');

  expect(props).toMatchObject({ vbWidth: 320, vbHeight: 20, align: 'none' });
});
