import { yupResolver } from '@hookform/resolvers/yup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/shared/controls/Button';
import { choice, line, record, set } from '@/domain/schemas/fields';
import { published } from '@/domain/schemas/published';
import { AREAS } from '@/domain/vocabulary';
import { i18n } from '@/lib/translations/i18n';
import { FormChoice } from './FormChoice';
import { FormTextField } from './FormTextField';

const schema = record({
  title: published(line({ min: 3, max: 80 })),
  areas: set(choice(AREAS), { min: 1, max: 8 }, 'no_area'),
});

function Form({ onSave }) {
  const { control, handleSubmit } = useForm({ resolver: yupResolver(schema) });
  return (
    <>
      <FormTextField control={control} name="title" label="Title" limit={80} />
      <FormChoice multiple control={control} name="areas" label="Areas" options={AREAS} labelOf={String} />
      <Button label="Save" onPress={handleSubmit((values) => onSave(values))} />
    </>
  );
}

const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

beforeEach(() => i18n.changeLanguage('en'));

test('problems are worded in the current language and announced', async () => {
  const onSave = jest.fn();
  render(<Form onSave={onSave} />);
  fireEvent.changeText(screen.getByLabelText('Title'), '🍕🍕');
  await press('button', 'Save');

  expect(onSave).not.toHaveBeenCalled();
  expect(screen.getByText('2 / 80')).toBeOnTheScreen();
  expect(screen.getByText('Write at least 3 characters')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Choose at least one area',
    { queue: true },
  );

  await act(() => i18n.changeLanguage('de'));
  expect(screen.getByText('Schreibe mindestens 3 Zeichen')).toBeOnTheScreen();
});

test('typed text and toggled chips reach the form', async () => {
  const onSave = jest.fn();
  render(<Form onSave={onSave} />);
  fireEvent.changeText(screen.getByLabelText('Title'), ' Cook ');
  for (const area of ['retail', 'office', 'trades', 'retail']) await press('checkbox', area);
  await press('button', 'Save');

  expect(screen.getByRole('checkbox', { name: 'office' })).toBeChecked();
  expect(onSave).toHaveBeenCalledWith({ title: 'Cook', areas: ['trades', 'office'] });
});

test('a refused phone number is quoted, and one tap removes it', async () => {
  const onSave = jest.fn();
  render(<Form onSave={onSave} />);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Cook 0171 2345678 from 01.03.2027');
  await press('checkbox', 'trades');
  await press('button', 'Save');
  expect(screen.getByText(/^“0171 2345678” looks like a phone number/)).toBeOnTheScreen();

  await press('button', 'Remove number');
  expect(screen.queryByText(/phone number/)).toBeNull();
  await press('button', 'Save');
  expect(onSave).toHaveBeenCalledWith({ title: 'Cook from 01.03.2027', areas: ['trades'] });
});
