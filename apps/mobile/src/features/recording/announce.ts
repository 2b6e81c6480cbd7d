import { eventText, type GuidanceEvent, tierAllows } from '@switchback/core';
import { currentTier } from '@/features/plans';
import { usePreferences } from '@/features/preferences';
import { buzz, speak } from '@/platform/voice';
import type { Draft } from './outing';

export function hasWrongTurnAlerts({ tier }: Draft): boolean {
  return tierAllows(tier, 'wrongTurnAlerts') || tierAllows(currentTier(), 'wrongTurnAlerts');
}

export function say(text: string): void {
  if (usePreferences.getState().voice) speak(text);
}

export function announce(events: GuidanceEvent[], draft: Draft): void {
  // Fixes can arrive in a batch. Of its turns, only the last is still ahead.
  const lastTurn = events.filter(({ type }) => type === 'turn').at(-1);
  for (const event of events) {
    const isAlert = event.type === 'offRoute' || event.type === 'backOnRoute' || event.type === 'walkingAway';
    if ((isAlert && !hasWrongTurnAlerts(draft)) || (event.type === 'turn' && event !== lastTurn)) continue;
    if (event.type === 'offRoute') buzz();
    say(eventText(event, usePreferences.getState().units));
  }
}
