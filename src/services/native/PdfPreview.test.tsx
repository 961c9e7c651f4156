import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PdfPreview } from './PdfPreview';

jest.mock('react-native-pdf', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="viewer" {...props} />,
  };
});

function renderPreview() {
  const handlers = { onLoad: jest.fn(), onError: jest.fn() };
  render(<PdfPreview path="/exports/50% Ç.pdf" {...handlers} />);
  return { viewer: screen.getByTestId('viewer'), ...handlers };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'file:///exports/50%25%20%C3%87.pdf'],
  ['ios', 'file:///exports/50%2525%2520%25C3%2587.pdf'],
] as const)(
  'encodes the path as often as the viewer decodes it on %s',
  (platform, expectedUri) => {
    jest.replaceProperty(Platform, 'OS', platform);

    const { viewer } = renderPreview();

    expect(viewer).toHaveProp('source', { uri: expectedUri });
  },
);

test('reports the page count', () => {
  const { viewer, onLoad } = renderPreview();

  fireEvent(viewer, 'loadComplete', 3, '/exports/50% Ç.pdf');

  expect(onLoad).toHaveBeenCalledWith(3);
});

test('reports a load failure', () => {
  const { viewer, onError } = renderPreview();

  fireEvent(viewer, 'error', new Error('Load pdf failed'));

  expect(onError).toHaveBeenCalledTimes(1);
});
