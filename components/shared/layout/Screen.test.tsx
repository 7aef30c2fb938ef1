import { Stack } from 'expo-router';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Button } from '@/components/shared/controls/Button';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { TabLayout } from './TabLayout';

const tabs = [
  { name: 'jobs', title: 'Jobs', icon: 'briefcase' },
  { name: 'chats', title: 'Chats', icon: 'chatbubbles', count: 2 },
];

const routes = {
  _layout: () => <Stack screenOptions={{ headerShown: false }} />,
  '(tabs)/_layout': () => <TabLayout tabs={tabs} />,
  '(tabs)/jobs': () => <Screen title="Jobs" />,
  '(tabs)/chats': () => (
    <Screen title="Chats">
      <ScrollBody footer={<Button label="Open" href="/detail" />} />
    </Screen>
  ),
  detail: () => <Screen title="Detail" back="/jobs" />,
};

test('Back returns to the tab that opened the screen', () => {
  renderRouter(routes, { initialUrl: '/jobs' });
  fireEvent.press(screen.getByRole('tab', { name: 'Chats, 2 new' }));
  fireEvent.press(screen.getByRole('link', { name: 'Open' }));
  expect(screen).toHavePathname('/detail');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen).toHavePathname('/chats');
});

test('after a deep link, Back opens the fallback', () => {
  renderRouter(routes, { initialUrl: '/detail' });
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen.getByRole('tab', { name: 'Jobs' })).toBeSelected();
});
