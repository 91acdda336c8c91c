import svgpath from 'svgpath';

/** Adds the mirror image of `rightHalf` about the vertical centre line of the 64-unit view box. */
function addMirrorImage(rightHalf: string): string {
  return rightHalf + svgpath(rightHalf).matrix([-1, 0, 0, 1, 64, 0]).round(2).toString();
}

function createCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0z`;
}

const BULBUL_BODY =
  'M61 17.5 53.5 15C52 12.4 50 11 47.5 10.3 45 8 43.5 5.5 42.5 2.5 40 6.5 39.5 10 39.5 13 38 15.5 37.5 18.5 36 21 ' +
  '28 25 22.5 32 19 40L3 56.5Q5 60 9.5 60.5L24 46.5C27 47.5 30 47.8 33 47.4L34.5 55H26Q24 56.3 26 57.6H55Q57 56.3 55 55H43.2L41 45' +
  'C49 41 54 33 53.3 24 53.2 22 53.5 20.5 54.5 19.5ZM35 47.1 39.1 45.8 41.1 55H36.6Z';
const BULBUL_WING = 'M43 25C46 34 37 42.5 21.5 42.5 35 39.5 42.5 34 43 25Z';

const BUTTERFLY_HALF =
  'M35.5 27C39 17 50 8.5 59 9 64 10 61 17 59.5 22 58.5 29 55 32.5 49 32.5H35.5Z' +
  'M35.5 34.3H48C55 36 56 43 52 48 50.5 50 51 53 53 57 50 58 47.5 54 46 52 39 52 36 45 35.5 34.3Z' +
  'M32.5 19C33.5 14 35.5 10 39 7.5L40 9C37 11 35 14.5 33.9 19.4Z' +
  createCircle(53, 17, 2.6) +
  createCircle(51, 25, 1.8) +
  createCircle(46, 42.5, 2.8);
const BUTTERFLY_BODY = 'M32 20C35.5 20 34.5 40 32 48 29.5 40 28.5 20 32 20Z';

const MOTH_HALF =
  'M37 21C48 22 58 30 62 41 57 45.5 48 44.5 42 41 38.5 35 37.5 28 37 21Z' +
  'M37.3 35Q38.6 39.5 40.8 42.5 46 45.5 52 46C51 52 45 55.5 38.5 53 36.5 48 37.3 41 37.3 35Z' +
  'M33.3 16C34 10 39 6.5 46 7.5 44 12.5 39 15.5 33.3 16Z' +
  createCircle(49, 34.5, 4) +
  createCircle(49, 34.5, 1.8);
const MOTH_BODY = 'M32 17C37.5 17 36.8 44 32 53 27.2 44 26.5 17 32 17Z';

export const DRAWN_SILHOUETTES = {
  mammals: [
    'M32 30C22 30 21 39 16 44C10 52 17 60 25 57Q32 54 39 57C47 60 54 52 48 44C43 39 42 30 32 30Z',
    'M5 29a6 8.5 0 1 0 12 0a6 8.5 0 1 0-12 0ZM47 29a6 8.5 0 1 0 12 0a6 8.5 0 1 0-12 0Z',
    'M17 15a6.5 10 0 1 0 13 0a6.5 10 0 1 0-13 0ZM34 15a6.5 10 0 1 0 13 0a6.5 10 0 1 0-13 0Z',
  ].join(''),
  birds: BULBUL_BODY + BULBUL_WING + createCircle(48.5, 16, 1.3),
  butterflies: addMirrorImage(BUTTERFLY_HALF) + BUTTERFLY_BODY,
  moths: addMirrorImage(MOTH_HALF) + MOTH_BODY,
};
