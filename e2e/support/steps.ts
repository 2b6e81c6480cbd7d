import { expect, type Page } from '@playwright/test';
import type { Trail } from '@switchback/api';
import { distancesAlongM, type Position, positionAlong } from '@switchback/core';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string | RegExp) =>
  page.getByRole('navigation').getByRole('link', { name });
export const trailRows = (page: Page) => page.getByRole('main').getByRole('link');
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

export function heard(page: Page): Promise<{ spoken: string[]; vibrations: number }> {
  return page.evaluate('window.heard');
}

export async function signUp(page: Page, email = 'hiker@example.org') {
  await page.getByRole('radio', { name: "I'm new" }).click();
  await page.getByLabel('Name', { exact: true }).fill('Test hiker');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill('over the pass');
  await page.getByRole('checkbox', { name: /I accept the terms/ }).click();
  await button(page, 'Create account').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function signInToDemo(page: Page, account: 'Free' | 'Plus' | 'Peak') {
  await page.goto('/settings');
  await button(page, 'Sign in').click();
  await button(page, account).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function findTrail(page: Page, query: string): Promise<Trail> {
  const { items } = await (await page.request.get(`/api/trails?${query}`)).json();
  return (await page.request.get(`/api/trails/${items[0].id}`)).json();
}

export function pointsAlong(trail: Trail, fromM: number, toM: number, stepM = 10): Position[] {
  const line = trail.geometry.coordinates;
  const alongM = distancesAlongM(line);
  return Array.from({ length: Math.floor((toM - fromM) / stepM) + 1 }, (_, i) =>
    positionAlong(line, alongM, fromM + i * stepM),
  );
}

/** Feeds the browser GPS fixes, slowly enough to be a possible speed. */
export async function walk(page: Page, points: Position[]) {
  const session = await page.context().newCDPSession(page);
  for (const [longitude, latitude, altitude] of points) {
    await session.send('Emulation.setGeolocationOverride', {
      longitude,
      latitude,
      accuracy: 5,
      ...(altitude && { altitude, altitudeAccuracy: 5 }),
    });
    await page.waitForTimeout(350);
  }
}

export async function startRecording(page: Page) {
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
}

export async function finishAndSave(page: Page, title: string) {
  await button(page, 'Pause').click();
  await button(page, 'Finish').click();
  await page.getByLabel('Title').fill(title);
  await button(page, 'Save activity').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}
