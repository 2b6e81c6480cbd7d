import { foldText, type Place, type Position, rankPlaces } from '@switchback/core';
import { keepCopy, openApi, serverOrLocal } from '@/features/server';
import { insertRows, select, write } from '@/platform/database';

export interface Geocoder {
  search: (text: string, near?: Position) => Promise<Place[]>;
}

const MAX_RESULTS = 6;

async function searchPhone(text: string, near: Position | undefined): Promise<Place[]> {
  const words = foldText(text).split(' ');
  const rows = await select<{ place: string }>(
    `select place from places where ${words.map(() => 'instr(folded, ?)').join(' and ')}`,
    words,
  );
  return rankPlaces(
    rows.map(({ place }) => JSON.parse(place) as Place),
    text,
    near,
  ).slice(0, MAX_RESULTS);
}

async function searchServer(text: string, near: Position | undefined): Promise<Place[]> {
  const { items } = await openApi.searchPlaces({
    query: { q: text, near: near && [near[0], near[1]], limit: MAX_RESULTS },
  });
  const rows = items.map((place) => [
    place.id,
    foldText(`${place.name} ${place.areaName}`),
    JSON.stringify(place),
  ]);
  keepCopy(write(insertRows('places', 'replace', rows)));
  return items;
}

/** Finds the places of the server's regions. Each one found joins the phone's gazetteer, and is found offline too. */
export const geocoder: Geocoder = {
  search: (text, near) =>
    serverOrLocal(
      () => searchServer(text, near),
      () => searchPhone(text, near),
    ),
};
