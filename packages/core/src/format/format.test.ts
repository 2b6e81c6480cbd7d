import { expect, test } from 'vitest';
import {
  distance,
  duration,
  estimatedDuration,
  height,
  measureText,
  pace,
  spokenDistance,
  stopwatch,
} from '.';

test('distances change unit where they round up', () => {
  expect([344, 996, 8440, 99_960].map((metres) => measureText(distance(metres, 'metric')))).toEqual([
    '340 m',
    '1.0 km',
    '8.4 km',
    '100 km',
  ]);
  expect([100, 1609].map((metres) => spokenDistance(metres, 'imperial'))).toEqual(['330 feet', '1 mile']);
  expect([-430, 2599].map((metres) => measureText(height(metres, 'imperial')))).toEqual([
    '-1,411 ft',
    '8,527 ft',
  ]);
});

test('times never show sixty of a unit', () => {
  expect([stopwatch(3599.9), stopwatch(3600), duration(7190), estimatedDuration(20)]).toEqual([
    '59:59',
    '1:00:00',
    '2 h',
    '5 min',
  ]);
  expect([pace(1000, 599.7, 'metric'), pace(5, 10, 'metric')]).toEqual([
    { value: '10:00', unit: '/km' },
    null,
  ]);
});
