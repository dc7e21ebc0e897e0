import { Refusal } from '@rinkday/domain';
import { range, sum } from 'es-toolkit/math';

// MP4 and QuickTime files are nested boxes, each a size, a type and a body. What can hold a place is
// overwritten where it stands, so no offset changes and neither picture nor sound is ever read.

const HEADER = 8;
const LONG_HEADER = 16;
const BYTES_AT_ONCE = 64 * 1024;

const OPENING_TYPES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip'];
const PLAYED_IN_FILE = ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'];
const PLAYED_IN_MOVIE = ['mvhd', 'trak', 'mvex', 'iods'];
const TAGS_OF_TRACK = ['udta', 'meta', 'uuid'];
// Action cameras and drones log their position in other tracks, as data or as subtitles.
const PLAYED_TRACKS = ['vide', 'soun', 'auxv', 'tmcd'];
const FREE = Uint8Array.from('free', (letter) => letter.charCodeAt(0));

const typeAt = (view, at) => String.fromCharCode(...range(at, at + 4).map((each) => view.getUint8(each)));
const longAt = (view, at) => view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

/** The boxes in `parent`, each `{ type, start, body, end }`. Bytes after the last one come with no type. */
async function boxesIn(read, parent) {
  const boxes = [];
  for (let start = parent.body; start < parent.end; start = boxes.at(-1).end) {
    const header = await read(start, LONG_HEADER);
    const left = parent.end - start;
    const isLong = header.getUint32(0) === 1;
    const size = isLong ? longAt(header, HEADER) : header.getUint32(0) || left;
    const box = {
      type: typeAt(header, 4),
      start,
      body: start + (isLong ? LONG_HEADER : HEADER),
      end: start + Math.min(size, left),
    };
    // A recording that was cut short still plays.
    const isBox = box.body <= box.end && (size <= left || box.type === 'mdat');
    boxes.push(isBox ? box : { body: start, end: parent.end });
  }
  return boxes;
}

async function boxAt(read, parent, [type, ...deeper]) {
  const box = (await boxesIn(read, parent)).find((each) => each.type === type);
  return box && deeper.length > 0 ? boxAt(read, box, deeper) : box;
}

async function bodyAt(read, parent, path) {
  const box = await boxAt(read, parent, path);
  return box && read(box.body, box.end - box.body);
}

/** A table's rows, given where it says how many there are. `rowAt` reads one. */
function rowsOf(table, countAt, width, rowAt) {
  const count = Math.min(table.getUint32(countAt), table.byteLength / width);
  return range(count).map((index) => rowAt(countAt + 4 + index * width));
}

/** Where a track's samples lie among the picture and the sound: a `{ body, end }` for each run of them. */
async function samplesOf(read, track) {
  const table = (type) => bodyAt(read, track, ['mdia', 'minf', 'stbl', type]);
  const [offsets, longOffsets, runs, sizes] = await Promise.all(['stco', 'co64', 'stsc', 'stsz'].map(table));
  const starts = offsets
    ? rowsOf(offsets, 4, 4, (at) => offsets.getUint32(at))
    : rowsOf(longOffsets, 4, 8, (at) => longAt(longOffsets, at));
  const countsFrom = new Map(rowsOf(runs, 4, 12, (at) => [runs.getUint32(at) - 1, runs.getUint32(at + 4)]));
  const commonSize = sizes.getUint32(4);
  const ownSizes = commonSize ? [] : rowsOf(sizes, 8, 4, (at) => sizes.getUint32(at));

  let [count, passed] = [0, 0];
  return starts.map((body, index) => {
    count = countsFrom.get(index) ?? count;
    passed += count;
    return { body, end: body + count * commonSize + sum(ownSizes.slice(passed - count, passed)) };
  });
}

async function unplayedOfTrack(read, track) {
  const kind = typeAt(await bodyAt(read, track, ['mdia', 'hdlr']), 8);
  // The track goes last, since it is the only way to find its samples if the app is closed midway.
  if (!PLAYED_TRACKS.includes(kind)) return [...(await samplesOf(read, track)), track];
  return (await boxesIn(read, track)).filter(({ type }) => TAGS_OF_TRACK.includes(type));
}

async function unplayedOfFile(read, size) {
  const inFile = await boxesIn(read, { body: 0, end: size });
  const movie = inFile.find(({ type }) => type === 'moov');
  const inMovie = await boxesIn(read, movie);
  const tracks = inMovie.filter(({ type }) => type === 'trak');
  const parts = [
    ...(await Promise.all(tracks.map((track) => unplayedOfTrack(read, track)))).flat(),
    ...inMovie.filter(({ type }) => !PLAYED_IN_MOVIE.includes(type)),
    ...inFile.filter(({ type }) => !PLAYED_IN_FILE.includes(type)),
  ];
  // A file in fragments lists its samples elsewhere.
  const isInFragments = inFile.some(({ type }) => type === 'moof');
  if (parts.some(({ type, end }) => end > size || (isInFragments && type === 'trak')))
    throw new Error('Some samples cannot be found');
  return parts;
}

/** Turns each part into zeros, and a box into a `free` one, which players skip. */
function* blanking(parts) {
  for (const { type, start, body, end } of parts) {
    if (type) yield { at: start + 4, bytes: FREE };
    for (let at = body; at < end; at += BYTES_AT_ONCE)
      yield { at, bytes: new Uint8Array(Math.min(end - at, BYTES_AT_ONCE)) };
  }
}

const readerOf = (files, uri) => async (at, length) => {
  const bytes = new Uint8Array(length);
  bytes.set(await files.readPart(uri, at, length));
  return new DataView(bytes.buffer);
};

/** Refuses a video that is neither MP4 nor QuickTime. */
export async function requireKnownFormat(files, uri) {
  const opening = typeAt(await readerOf(files, uri)(0, HEADER), 4);
  if (!OPENING_TYPES.includes(opening)) throw new Refusal('refusal.videoFormat');
}

/**
 * Removes where a video was filmed, which neither platform's picker does, and resolves to its uri. It changes
 * the picker's copy, never the library's. A video that it cannot follow is refused rather than sent as it is.
 */
export async function removeLocation(files, uri) {
  await requireKnownFormat(files, uri);
  const parts = await unplayedOfFile(readerOf(files, uri), await files.sizeOf(uri)).catch(() =>
    Promise.reject(new Refusal('refusal.fileUnreadable')),
  );
  return files.overwrite(uri, blanking(parts));
}
