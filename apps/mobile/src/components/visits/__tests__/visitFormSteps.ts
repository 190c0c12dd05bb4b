import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildSavedCafe } from '@/testing/builders';
import { renderRoute, type RenderRouteOptions } from '@/testing/renderRoute';
import { pressControl } from '@/testing/userActions';

export function renderLogVisit(options: RenderRouteOptions = {}) {
  const ownData = { savedCafes: [buildSavedCafe()] };
  return renderRoute('/cafes/cafe-1/log-visit', { ownData, ...options });
}

export function getRating(name: string) {
  return screen.getByRole('adjustable', { name });
}

export async function answerRequiredQuestions() {
  fireEvent.press(within(getRating('The cup')).getByLabelText('4 stars'));
  fireEvent.press(within(getRating('The room')).getByLabelText('3 stars'));
  await pressControl('radio', 'Yes');
}
