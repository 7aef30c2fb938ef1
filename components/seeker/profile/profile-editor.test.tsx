import { act, fireEvent, screen } from 'expo-router/testing-library';
import { press, renderApp, restartApp, SEEKER, storedText } from '@/components/testing/render-app';

const THIRTY_SKILLS = Array.from({ length: 30 }, (_, index) => `skill-${index}`);

async function openProfile(fields) {
  const profile = { ...SEEKER.profile, ...fields };
  const server = await renderApp('/seeker/profile', {
    as: { ...SEEKER, profile },
    replies: {
      'PATCH /me/profile': ({ body }) => ({ ...profile, ...body }),
      'GET /me/opportunities': { skills: [{ skillId: 'excel', jobs: 2 }], areas: [] },
    },
  });
  return () => server.inputsOf('PATCH /me/profile').map(({ body }) => body);
}

async function typeSkillAndSave(text) {
  const input = await screen.findByPlaceholderText('Word, job or sentence');
  await act(async () => fireEvent.changeText(input, text));
  await press('Save');
}

test('Save takes a skill that was typed without Enter, and sends no field that a newer server added', async () => {
  const saved = await openProfile({ fromTomorrow: true });
  await typeSkillAndSave('Excel');
  await screen.findByText('Saved');
  expect(saved()).toMatchObject([{ skills: [...SEEKER.profile.skills, 'excel'] }]);
  expect(saved()[0]).not.toHaveProperty('fromTomorrow');
});

test('a typed job gives its core skills', async () => {
  const saved = await openProfile({ skills: ['excel'] });
  await typeSkillAndSave('I was a waiter');
  await screen.findByText('Saved');
  expect(saved()[0].skills).toEqual(expect.arrayContaining(['excel', 'serving', 'taking-orders']));
});

test('Save asks about a text that names no skill', async () => {
  const saved = await openProfile();
  await typeSkillAndSave('xyzzy');
  await screen.findByText(/“xyzzy” is not added yet/);
  expect(saved()).toEqual([]);
});

test('a 31st skill is refused with the reason, typed or tapped', async () => {
  const saved = await openProfile({ skills: THIRTY_SKILLS });
  await press(/Excel: 2 more jobs/);
  expect(await screen.findAllByText(/30 skills is the limit/)).toHaveLength(2);
  await typeSkillAndSave('Excel');
  await screen.findByText('Not added: Excel. You have already chosen 30 skills.');
  expect(saved()).toEqual([]);
});

test('hours, start and experience take one tap each, show as companies see them, and can be taken back', async () => {
  const saved = await openProfile({ experience: 'over_5_years' });
  await press('Part-time', 'checkbox');
  await press('Mornings', 'checkbox');
  await press('Right away', 'radio');
  await press('Over 5 years', 'radio');
  const seen = screen.getByLabelText('This is how companies see you');
  expect(seen).toHaveTextContent(/Mira.*Part-time · Mornings.*Right away.*Forklift/);
  expect(seen).not.toHaveTextContent(/Over 5 years|Leipzig/);
  await press('Save');
  await screen.findByText('Saved');
  expect(saved()).toMatchObject([
    { workloads: ['part_time'], times: ['morning'], start: 'now', experience: null },
  ]);
});

test.each([15, 70])('a radius of %i km is shown and kept', async (radiusKm) => {
  const saved = await openProfile({ radiusKm });
  await screen.findByRole('radio', { name: `${radiusKm} km`, checked: true });
  await press('Save');
  await screen.findByText('Saved');
  expect(saved()).toMatchObject([{ radiusKm }]);
});

describe('unsaved changes', () => {
  async function editAndRestart(changedElsewhere) {
    const saved = await openProfile();
    const name = await screen.findByLabelText('First name');
    await act(async () => fireEvent.changeText(name, 'Mirjam'));
    await press('Remove Forklift');
    const profile = { ...SEEKER.profile, ...changedElsewhere };
    await restartApp('/seeker/profile', {
      'GET /me': { ...SEEKER, profile },
      'PATCH /me/profile': ({ body }) => ({ ...profile, ...body }),
    });
    await screen.findByDisplayValue('Mirjam');
    return saved;
  }

  test("outlive a restart beside another device's changes, until they are saved", async () => {
    const saved = await editAndRestart({ radiusKm: 50 });
    await screen.findByText(/not saved yet/);
    await press('Save');
    expect(await storedText()).not.toContain('form-draft');
    expect(saved()).toMatchObject([
      { firstName: 'Mirjam', skills: ['order-picking', 'packing'], radiusKm: 50 },
    ]);
    expect(screen.queryByText(/not saved yet/)).toBeNull();
  });

  test('go unasked if only the answer to their Save was lost', async () => {
    await editAndRestart({ firstName: 'Mirjam', skills: ['order-picking', 'packing'] });
    expect(await storedText()).not.toContain('form-draft');
    expect(screen.queryByText(/not saved yet/)).toBeNull();
  });

  test.each([[['Discard changes']], [['Back', 'Discard']]])('go with %j', async (buttons) => {
    await editAndRestart();
    for (const name of buttons) await press(name);
    expect(await storedText()).not.toContain('Mirjam');
    expect(screen.queryByDisplayValue('Mirjam')).toBeNull();
  });
});
