import { fireEvent, screen } from '@testing-library/react-native';

import { getToday } from '@/lib/calendarDate';
import { buildPhoto, buildVisit } from '@/testing/builders';
import { buildError } from '@/testing/fakeHttp';
import { advanceTime, renderRoute } from '@/testing/renderRoute';
import { pressButton, pressControl, typeText } from '@/testing/userActions';

import { answerRequiredQuestions, getRating, renderLogVisit } from './visitFormSteps';

async function selectDate(date: string) {
  await pressButton(/^Date/);
  fireEvent.changeText(screen.getByTestId('date-picker'), date);
  await advanceTime();
}

describe('logging a visit', () => {
  it('sends what the member entered', async () => {
    const { http } = await renderLogVisit();
    await answerRequiredQuestions();
    await selectDate('2025-01-06');
    await pressControl('checkbox', 'Cortado');
    await typeText('Note', 'Quiet upstairs.');
    await pressControl('radio', 'Followers');

    await pressButton('Save visit');

    expect(http.getRequests('POST /visits')[0]?.body).toMatchObject({
      cafeId: 'cafe-1',
      visitedOn: '2025-01-06',
      drink: 'Cortado',
      cupScore: 4,
      roomScore: 3,
      wouldGoBack: true,
      note: 'Quiet upstairs.',
      visibility: 'followers',
    });
  });

  it('shows the stamp without a connection', async () => {
    await renderLogVisit({ isOnline: false });
    await answerRequiredQuestions();

    await pressButton('Save visit');

    expect(screen.getByText('Stamp no. 1')).toBeOnTheScreen();
  });

  it('names the unanswered questions instead of saving', async () => {
    await renderLogVisit();

    await pressButton('Save visit');

    expect(screen.getAllByText(/^(Rate the cup|Rate the room|Choose Yes or No)$/)).toHaveLength(3);
  });

  it('rejects a second visit on one day', async () => {
    const visits = [buildVisit({ visitedOn: getToday() })];
    const { http } = await renderLogVisit({ ownData: { visits } });
    await answerRequiredQuestions();

    await pressButton('Save visit');

    expect(screen.getByRole('alert', { name: 'You already logged this café today' })).toBeVisible();
    expect(http.getRequests('POST /visits')).toEqual([]);
  });

  it('keeps the form when the phone cannot store the visit', async () => {
    const { device } = await renderLogVisit();
    jest.spyOn(device.storage, 'setItem').mockImplementation(() => {
      throw new Error('No space left on device');
    });
    await answerRequiredQuestions();

    await pressButton('Save visit');

    expect(screen.getByRole('alert', { name: /couldn’t store this visit/ })).toBeVisible();
  });

  it('suggests the member’s own drinks first, once', async () => {
    await renderLogVisit({ ownData: { visits: [buildVisit({ drink: 'matcha' })] } });

    expect(screen.getAllByRole('checkbox')[0]).toBe(
      screen.getByRole('checkbox', { name: 'Matcha' }),
    );
  });

  it('starts with the visibility of the last visit', async () => {
    await renderLogVisit({ ownData: { visits: [buildVisit({ visibility: 'private' })] } });

    expect(screen.getByText('Only you can see this visit.')).toBeVisible();
  });

  it('lets a screen reader adjust the stars, with a haptic', async () => {
    const { device } = await renderLogVisit();

    fireEvent(getRating('The cup'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getRating('The cup')).toHaveAccessibilityValue({ text: '1 star, Poor' });
    expect(device.haptics.playSelection).toHaveBeenCalledTimes(1);
  });
});

describe('editing a visit', () => {
  const ownData = { visits: [buildVisit({ note: 'Busy', photos: [buildPhoto()] })] };

  it('sends only the fields that changed', async () => {
    const { http } = await renderRoute('/visits/visit-1/edit', { ownData });
    await pressControl('radio', 'No');

    await pressButton('Save changes');

    expect(http.getRequests('PATCH /visits/visit-1')[0]?.body).toEqual({ wouldGoBack: false });
  });

  it('deletes a removed photo on saving', async () => {
    const { http } = await renderRoute('/visits/visit-1/edit', { ownData });
    await pressButton('Remove photo 1');

    await pressButton('Save changes');

    expect(http.getRequests('DELETE /visits/visit-1/photos/photo-1')).toHaveLength(1);
  });

  it('sends a rejected visit again with its new date', async () => {
    const responses = { 'POST /visits': buildError(409, 'duplicate_visit') };
    const { http, restartApp } = await renderLogVisit({ responses });
    await answerRequiredQuestions();
    await pressButton('Save visit');
    const { id } = http.getRequests('POST /visits')[0]?.body as { id: string };
    await restartApp(`/visits/${id}/edit`);
    await selectDate('2025-01-06');

    await pressButton('Save changes');

    expect(http.getRequests('POST /visits')[1]?.body).toMatchObject({
      id,
      visitedOn: '2025-01-06',
    });
  });

  it('says when the visit no longer exists', async () => {
    await renderRoute('/visits/visit-1/edit');

    expect(screen.getByText('This visit isn’t here')).toBeVisible();
  });
});
