import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Picture } from './picture';

it('drops its image, with any load under way, when it loses its address', () => {
  render(<Picture uri="file:///head.jpg" fit="cover" ground="pink" />);
  expect(screen.UNSAFE_queryByType(Image)).not.toBeNull();
  screen.rerender(<Picture uri={undefined} fit="cover" ground="pink" />);
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  expect(screen.root).toHaveStyle({ backgroundColor: 'pink' });
});
