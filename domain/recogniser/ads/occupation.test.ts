import { expect, test } from 'vitest';
import { recogniser } from '@/domain/recogniser/recogniser';

test.each([
  ['Staplerfahrer (m/w/d)', 'forklift', 'forklift-driver'],
  ['Quereinstieg in der Tischlerei', 'willing-to-learn', 'joiner'],
])('"%s" with the skill %s is named %s', (title, skill, occupation) => {
  expect(recogniser.occupationOf(title, [skill])?.id).toBe(occupation);
});

test.each([
  ['Fahrer für die Tagespflege', 'driving-licence-b', 'childminder'],
  ['Löter für Platinen', 'soldering', 'welding-machine-operator'],
  ['Packhilfe im Minijob', 'packing', 'shop-helper'],
])('"%s" with the skill %s is no %s', (title, skill, occupation) => {
  expect(recogniser.occupationOf(title, [skill])?.id).not.toBe(occupation);
});
