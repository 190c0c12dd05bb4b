import { render, screen } from '@testing-library/react-native';

import { Spinner } from '../Spinner';

it('has a role and a name for screen readers', () => {
  render(<Spinner label="Loading more" />);

  expect(screen.getByRole('progressbar', { name: 'Loading more' })).toBeVisible();
});
