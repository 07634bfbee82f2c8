import { fireEvent, render, screen } from '@testing-library/react-native';

import { PdfViewer } from '../PdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

test('the viewer does not trust every certificate', () => {
  render(<PdfViewer uri="file:///a.pdf" />);

  expect(screen.root).toHaveProp('trustAllCerts', false);
});

test('a PDF that cannot be opened is reported', () => {
  const onError = jest.fn();
  render(<PdfViewer uri="file:///a.pdf" onError={onError} />);

  fireEvent(screen.root, 'error', new Error('Password required or incorrect password.'));

  expect(onError).toHaveBeenCalled();
});
