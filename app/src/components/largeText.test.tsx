import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { AdaptiveRow } from './AdaptiveRow';
import { FontScaleLimit } from './FontScaleLimit';
import { Text } from './Text';

function setWindow(width, fontScale) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
}

const row = (
  <AdaptiveRow testID="row">
    <Text>Label</Text>
  </AdaptiveRow>
);

test('a row stays horizontal while its text fits', () => {
  setWindow(390, 1.3);
  render(row);
  expect(screen.getByTestId('row')).toHaveStyle({ flexDirection: 'row' });
});

test('the same font scale stacks the row on a narrow phone', () => {
  setWindow(320, 1.3);
  render(row);
  expect(screen.getByTestId('row')).not.toHaveStyle({ flexDirection: 'row' });
});

test('a pinned area limits the font scale instead of stacking', () => {
  setWindow(390, 3);
  render(<FontScaleLimit area="pinned">{row}</FontScaleLimit>);
  expect(screen.getByText('Label')).toHaveProp('maxFontSizeMultiplier', 1.5);
  expect(screen.getByTestId('row')).toHaveStyle({ flexDirection: 'row' });
});
