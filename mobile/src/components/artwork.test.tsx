import { act, render, screen } from '@testing-library/react-native';

import { Artwork } from './artwork';

const hidden = { includeHiddenElements: true };

test('initials stand in for a picture that fails, until another is given', () => {
  render(<Artwork uri="https://example.com/a" name="monsoon letters again" />);
  expect(screen.queryByText('ML', hidden)).toBeNull();

  act(() => screen.UNSAFE_getByType('ExpoImage').props.onError());
  expect(screen.getByText('ML', hidden)).toBeOnTheScreen();

  screen.update(<Artwork uri="https://example.com/b" name="monsoon letters again" />);
  expect(screen.queryByText('ML', hidden)).toBeNull();
});

test('initials never split an emoji', () => {
  render(<Artwork uri={null} name=" 🎬 रात " />);
  expect(screen.getByText('🎬र', hidden)).toBeOnTheScreen();
});
