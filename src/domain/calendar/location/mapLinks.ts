// Reads the destination out of a map link, without opening it. Links are taken
// apart here because React Native's URL class handles only some of them.

import type { Point } from '../../geo';
import { findCoordinates, pointAt } from './coordinates';

interface MapTarget {
  point: Point | null;
  /** The point's label or, without a point, what to look up. Not yet cleaned. */
  text: string;
}

interface Link {
  /** A parameter's decoded value, or ''. */
  param(name: string): string;
  /** The decoded first group of a pattern in the whole link, or ''. */
  find(pattern: RegExp): string;
}

interface Provider {
  pattern: RegExp;
  /** "lat,lon" or text: the destination first, the middle of the view last. */
  targets(link: Link): string[];
}

const PAIR = /^(?:loc: ?|@)?(-?[\d.]+) ?, {0,2}(-?[\d.]+)(?![\d.]| ?[a-z])/i;

const swapped = (pair: string): string =>
  pair.split(/[,~]/).slice(0, 2).reverse().join(',');
const lastStop = (route: string, separator: string | RegExp): string =>
  route.split(separator).pop() ?? '';
const bingStop = (stop: string): string =>
  stop.replace(/^(?:pos|point|adr)\./, '').replace(/_/g, ',');

const PROVIDERS: Provider[] = [
  {
    pattern: /^(?:geo|google\.navigation):/,
    targets: ({ param, find }) => [
      PAIR.test(param('q')) ? param('q') : '',
      find(/^geo:([^?;]*)/i),
      param('q'),
    ],
  },
  {
    pattern:
      /^(?:maps\.google\.[a-z.]{2,6}[/?]|google\.[a-z.]{2,6}\/maps|comgooglemaps:)/,
    targets: ({ param, find }) => [
      param('destination'),
      lastStop(param('daddr'), ' to:'),
      find(/^.*!3d(-?[\d.]+!4d-?[\d.]+)/).replace('!4d', ','),
      find(/\/dir\/(?:[^/@?]*\/)*?([^/@?]+)\/?(?:@|data=|\?|$)/),
      param('query'),
      param('q').replace(/^[^@]*@(?=-?\d+\.)/, ''),
      find(/\/search\/([^/@?]+)/),
      find(/\/place\/(-?\d+(?:\.|°|%C2%B0)[^/@?]+)/i),
      find(/\/@([^/?]+)/),
      find(/\/place\/([^/@?]+)/),
      param('ll'),
      param('center'),
    ],
  },
  {
    pattern: /^(?:maps\.apple\.com[/?]|maps:)/,
    targets: ({ param }) =>
      [
        'daddr',
        'destination',
        'coordinate',
        'll',
        'address',
        'q',
        'query',
        'center',
      ].map(param),
  },
  {
    pattern: /^(?:(?:ul\.)?waze\.com\/|waze:)/,
    targets: ({ param, find }) => [
      find(/[?&]to=ll\.([^&]+)/),
      ...['ll', 'latlng', 'q'].map(param),
    ],
  },
  {
    pattern: /^(?:openstreetmap|osm)\.org[/?]/,
    targets: ({ param, find }) => [
      `${param('mlat')},${param('mlon')}`,
      lastStop(param('route'), ';'),
      param('to'),
      param('query'),
      find(/[#&]map=[\d.]+\/([^&]+)/).replace('/', ','),
      `${param('lat')},${param('lon')}`,
    ],
  },
  {
    pattern: /^(?:bing\.com\/maps|bingmaps:)/,
    targets: ({ param }) => [
      bingStop(lastStop(param('rtp'), '~')),
      bingStop(param('sp')),
      param('where1'),
      param('q'),
      param('cp').replace('~', ','),
    ],
  },
  {
    // Yandex puts the longitude first, except in a route.
    pattern: /^(?:yandex\.[a-z.]{2,6}\/maps|maps\.yandex\.|yandexmaps:)/,
    targets: ({ param }) => [
      lastStop(param('rtext'), '~'),
      ...['pt', 'whatshere[point]', 'poi[point]'].map(param).map(swapped),
      param('text'),
      swapped(param('ll')),
    ],
  },
  {
    pattern: /^(?:share|wego|maps)\.here\.com[/?]/,
    targets: ({ param, find }) => [
      find(/^[^?]*[/:](-?\d+\.\d+,-?\d+\.\d+)[^/?]*\/?(?:\?|$)/),
      find(/\/search\/([^/?]+)/),
      param('map'),
    ],
  },
];

function decode(text: string): string {
  try {
    return decodeURIComponent(text.replace(/\+/g, ' ')).trim();
  } catch {
    return '';
  }
}

function linkOf(url: string): Link {
  const params = new Map(
    [...url.matchAll(/[?&#:]([\w%[\]]+)=([^&#]*)/g)].map(
      ([, name = '', value = '']) => [decode(name), decode(value)]
    )
  );
  return {
    param: name => params.get(name) ?? '',
    find: pattern => decode(pattern.exec(url)?.[1] ?? ''),
  };
}

function labelOf({ param, find }: Link): string {
  return (
    find(/\(([^()&]+)\)?(?:&|$)/) ||
    find(/\/place\/([^/@?]+)/) ||
    param('name') ||
    param('q')
  );
}

function targetOf(url: string): MapTarget | null {
  const link = linkOf(url);
  const site = url.toLowerCase().replace(/^(?:https?:\/\/)?(?:www\.)?/, '');
  const provider = PROVIDERS.find(({ pattern }) => pattern.test(site));
  for (const target of provider?.targets(link) ?? []) {
    const pair = PAIR.exec(target);
    const point = pair
      ? pointAt(Number(pair[1]), Number(pair[2]))
      : findCoordinates(target)?.point;
    if (point) {
      return { point, text: labelOf(link) };
    }
    if (!pair && /[^\d,.-]/.test(target)) {
      return { point: null, text: target };
    }
  }
  return null;
}

/** Null for any other link, and for a short link, which holds no place. */
export function readMapLink(url: string): MapTarget | null {
  // Mail filters and search pages wrap the real link in one of their own.
  const wrapped = /[?&](?:url|q)=(https?(?::|%3A)[^&]+)/i.exec(url)?.[1];
  return targetOf(wrapped ? decode(wrapped) : url);
}
